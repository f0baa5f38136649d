import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { actionsOnOffer } from '../../src/brokerage/lifeCycle';
import { changesOfMove, refusalOfMove } from '../../src/brokerage/moves';
import { refusalOfPlan } from '../../src/brokerage/plan';
import { STEPS } from '../../src/brokerage/stages';
import { addDays } from '../../src/common/time';
import { atContract, atVisit, SALE } from './progress';

const enabled = (standing) =>
  actionsOnOffer(standing).flatMap(({ action, refusal }) => (refusal ? [] : [action]));
const whyDisabled = (action, standing) =>
  actionsOnOffer(standing).find((offer) => offer.action === action).refusal.code;

describe('the actions on offer', () => {
  test.each([
    ['client', 'visit', 'write cancel'],
    ['client', 'contract', 'write'],
    ['client', 'done', 'write'],
    ['client', 'cancelled', ''],
    ['otherParty', 'visit', 'write'],
    ['agent', 'visit', ''],
    ['anyStaff', 'visit', 'claim advance note cancel'],
    ['anyStaff', 'contract', 'claim advance note stepBack cancel'],
    ['colleague', 'contract', 'takeOver note'],
    ['assignee', 'visit', 'advance arrangeVisit plan tick note write release cancel'],
    ['assignee', 'contract', 'advance arrangeVisit plan tick note write stepBack release cancel'],
    ['assignee', 'done', 'tick note write'],
    ['assignee', 'cancelled', 'note'],
  ])('to the %s at %s are: %s', (seat, stage, actions) => {
    expect(enabled({ seat, stage }).join(' ')).toBe(actions);
  });

  test.each([
    ['client', 'cancel', 'contract_signed'],
    ['colleague', 'advance', 'not_assignee'],
    ['anyStaff', 'tick', 'case_unclaimed'],
  ])('tell the %s why they cannot %s', (seat, action, code) => {
    expect(whyDisabled(action, { seat, stage: 'contract' })).toBe(code);
  });
});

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

describe('planned dates', () => {
  test('keep the order of the stages', () => {
    const plan = { contract: '2027-02-01', registration: '2027-01-31' };

    expect(refusalOfPlan(atVisit(), plan).fields).toHaveProperty('registration');
  });

  test('follow the day that a stage really happened, not its old plan', () => {
    const progress = atContract({ plannedDates: { contract: '2027-02-01' } });

    expect(
      refusalOfPlan(progress, { contract: '2027-02-01', registration: '2027-01-31' }),
    ).toBeNull();
  });
});
