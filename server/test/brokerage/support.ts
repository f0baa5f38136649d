import { addDays, seoulDay, seoulMoment } from '@naranhi/domain/common/time';
import { noticesOf } from '@naranhi/domain/test/steps';
import { beforeEach } from 'vitest';

import { changeSetting } from '../../src/settings/settings.actions';
import { market } from '../support/market';

/** By the market's clock. */
export const dayIn = (days) => addDays(seoulDay(market.clock.now()), days);

/** Moves the market's clock to this day and time in Seoul. */
export const goTo = (day, time = '12:00') => market.clock.set(seoulMoment(day, time));

// From noon, no test runs across midnight.
beforeEach(() => goTo(dayIn(0)));

export async function noticesOfKind(kind, person) {
  return (await noticesOf(person)).filter((notice) => notice.kind === kind);
}

/** How many notices of this kind each person has had. */
export async function countsOf(kind, people) {
  const notices = await Promise.all(people.map((person) => noticesOfKind(kind, person)));
  return notices.map(({ length }) => length);
}

export const setShare = (sharePct) => changeSetting(market.deps, 'brokerageSharePct', sharePct);
