import fc from 'fast-check';
import { expect, test } from 'vitest';

import { changesOfMove, refusalOfMove } from '../../src/brokerage/moves';
import { STEPS } from '../../src/brokerage/stages';
import { addDays } from '../../src/common/time';
import { atVisit, SALE } from './progress';

test('after any moves, exactly the stages reached have dates, and those run in order', () => {
  const today = '2027-01-20';
  const anyMove = fc.record({
    to: fc.constantFrom(...STEPS),
    date: fc.integer({ min: -25, max: 5 }).map((days) => addDays(today, days)),
  });

  fc.assert(
    fc.property(fc.array(anyMove, { minLength: 20 }), (moves) => {
      let state = { ...atVisit(), agreed: SALE, seat: 'assignee' };
      for (const { to, date } of moves) {
        const move = { from: state.stage, to, date, reason: 'A slip' };
        if (refusalOfMove(state, move, today)) continue;
        state = { ...state, ...changesOfMove(state, move, `${today}T03:00:00.000Z`) };
      }

      const dates = [...Object.values(state.stageDates), today];
      expect(Object.keys(state.stageDates)).toEqual(STEPS.slice(0, STEPS.indexOf(state.stage) + 1));
      expect(dates).toEqual([...dates].sort());
    }),
  );
});
