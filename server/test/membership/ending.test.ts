import { after, DAY } from '@naranhi/domain/common/time';
import { membershipApi } from '@naranhi/domain/membership/api';
import {
  grant,
  historyOf,
  membershipOf,
  pendingPlusRequest,
  plusFor,
} from '@naranhi/domain/test/membership/steps';
import { kindsToldTo, noticesOf } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';

async function runJobsAfter(days) {
  market.clock.advance(days * DAY);
  await market.runJobs();
}

describe('the end date', () => {
  test('nothing is said eight days before it', async () => {
    const member = await market.person('consumer', plusFor(30));

    await runJobsAfter(22);

    expect(await noticesOf(member)).toEqual([]);
  });

  test('the member is told seven days before it', async () => {
    const member = await market.person('consumer', plusFor(30));

    await runJobsAfter(23);

    expect(await noticesOf(member)).toMatchObject([
      { kind: 'plus_ending', link: { to: 'membership' }, values: { at: member.plusUntil } },
    ]);
  });

  test('the member is told once before it and once after, however often the job runs', async () => {
    const member = await market.person('consumer', plusFor(3));

    for (const days of [0, 1, 2, 1]) await runJobsAfter(days);

    expect(await kindsToldTo(member)).toEqual(['plus_ended', 'plus_ending']);
  });

  test.each([
    ['plus_ending', 3],
    ['plus_ended', -1],
  ])('two processes at once send %s once', async (kind, daysLeft) => {
    const member = await market.person('consumer', plusFor(daysLeft));

    await Promise.all([market.runJobs(), market.runJobs()]);

    expect(await kindsToldTo(member)).toEqual([kind]);
  });

  test('a member who renewed hears nothing of the old one', async () => {
    const { member, request, staff } = await pendingPlusRequest(market, plusFor(10));
    await grant(staff, request);

    await runJobsAfter(10);

    expect(await kindsToldTo(member)).toEqual(['plus_renewed']);
  });

  test('a renewal earns a notice of the new one', async () => {
    const { member, request, staff } = await pendingPlusRequest(market, plusFor(3));
    await market.runJobs();
    await grant(staff, request);

    market.clock.set(after((await membershipOf(member)).plusUntil, -7 * DAY));
    await market.runJobs();

    expect(await kindsToldTo(member)).toEqual(['plus_ending', 'plus_renewed', 'plus_ending']);
  });

  test('the history dates the lapse at it, however late the job runs', async () => {
    const member = await market.person('consumer', plusFor(3));

    await runJobsAfter(5);

    expect(await historyOf(member)).toMatchObject([
      { kind: 'lapsed', createdAt: member.plusUntil },
    ]);
  });
});

describe('leaving Plus', () => {
  test('the member is on Free at once', async () => {
    const member = await market.person('consumer', plusFor(30));

    await member.call(membershipApi.leave);

    expect(await membershipOf(member)).toMatchObject({ tier: 'free', plusUntil: null });
  });

  test('a renewal that was waiting is withdrawn', async () => {
    const { member } = await pendingPlusRequest(market, plusFor(30));

    await member.call(membershipApi.leave);

    expect((await membershipOf(member)).pendingRequest).toBeNull();
  });

  test('a retry is recorded once', async () => {
    const member = await market.person('consumer', plusFor(30));
    await member.call(membershipApi.leave);

    await member.call(membershipApi.leave);

    expect(await historyOf(member)).toMatchObject([{ kind: 'left' }]);
  });

  test('no notice of the end follows', async () => {
    const member = await market.person('consumer', plusFor(10));
    await member.call(membershipApi.leave);

    await runJobsAfter(10);

    expect(await noticesOf(member)).toEqual([]);
  });
});
