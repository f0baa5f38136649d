import { dealsApi } from '@naranhi/domain/deals/api';
import { offersApi } from '@naranhi/domain/offers/api';
import { caseAt, move, readCase, saleByAgent } from '@naranhi/domain/test/brokerageSteps';
import { activeDeal, noticesOf } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';

const reason = 'The loan fell through';
const complete = (party, { id }) => party.call(dealsApi.complete, { id });
const cancel = (party, { id }) => party.call(dealsApi.cancel, { id, body: { reason } });
const read = (party, { id }) => party.call(dealsApi.read, { id });
const recordOf = async (sender, { id }) => (await sender.call(offersApi.read, { id })).dealBand;

describe('completing a deal', () => {
  test('is done by the owner', async () => {
    const { owner, deal } = await activeDeal(market);

    expect(await complete(owner, deal)).toMatchObject({
      status: 'completed',
      endedAt: expect.any(String),
    });
  });

  test('is refused to the offerer', async () => {
    const { sender, deal } = await activeDeal(market);

    expect(await refusalOf(complete(sender, deal))).toMatchObject({
      status: 403,
      code: 'not_request_owner',
    });
  });

  test('tells the offerer', async () => {
    const { owner, sender, deal } = await activeDeal(market);

    await complete(owner, deal);

    expect((await noticesOf(sender))[0].kind).toBe('deal_completed');
  });

  test('counts in the offerer’s record', async () => {
    const { owner, sender, offer, deal } = await activeDeal(market);

    await complete(owner, deal);

    expect(await recordOf(sender, offer)).toBe(1);
  });
});

describe('cancelling a deal', () => {
  test.each([
    ['owner', 'owner'],
    ['offerer', 'sender'],
  ])('is open to the %s, and keeps their reason', async (by, person) => {
    const scene = await activeDeal(market);

    expect(await cancel(scene[person], scene.deal)).toMatchObject({
      status: 'cancelled',
      cancellation: { by, reason },
    });
  });

  test('tells the other party', async () => {
    const { owner, sender, deal } = await activeDeal(market);

    await cancel(sender, deal);

    expect((await noticesOf(owner))[0].kind).toBe('deal_cancelled');
  });

  test('needs a reason', async () => {
    const { owner, deal } = await activeDeal(market);

    expect((await refusalOf(owner.call(dealsApi.cancel, { id: deal.id }))).status).toBe(422);
  });

  test('is not open to a stranger', async () => {
    const { deal } = await activeDeal(market);

    expect((await refusalOf(cancel(await market.person('consumer'), deal))).status).toBe(404);
  });

  test('while it is being completed lets only one of the two happen', async () => {
    const { owner, sender, deal } = await activeDeal(market);

    const outcomes = await outcomesOf([complete(owner, deal), cancel(sender, deal)]);

    expect([
      ['ok', 'deal_completed'],
      ['deal_cancelled', 'ok'],
    ]).toContainEqual(outcomes);
  });
});

describe('a deal with a case', () => {
  test('is completed when the case is done', async () => {
    const { client, deal } = await caseAt(market, 'done');

    expect((await read(client, deal)).status).toBe('completed');
  });

  test('cannot be completed by its owner', async () => {
    const { client, deal } = await caseAt(market, 'visit');

    expect(await refusalOf(complete(client, deal))).toMatchObject({
      status: 409,
      code: 'deal_in_brokerage',
    });
  });

  test('takes the case with it when cancelled before the contract', async () => {
    const { id, other, staff, deal } = await caseAt(market, 'visit');

    await cancel(other, deal);

    expect((await readCase(staff, id)).stage).toBe('cancelled');
  });

  test.each(['contract', 'registration'])('cannot be cancelled by a party at %s', async (stage) => {
    const { other, deal } = await caseAt(market, stage);

    expect(await refusalOf(cancel(other, deal))).toMatchObject({
      status: 409,
      code: 'deal_under_contract',
    });
  });

  test('goes back to its parties when the case is cancelled before the contract', async () => {
    const { client, deal } = await caseAt(market, 'cancelled');

    expect(await read(client, deal)).toMatchObject({ status: 'active', brokerage: false });
  });

  test('is cancelled when staff cancel the case after the contract', async () => {
    const { id, client, staff, deal } = await caseAt(market, 'contract');

    await move(staff, id, 'contract', 'cancelled', { reason });

    expect(await read(client, deal)).toMatchObject({
      status: 'cancelled',
      cancellation: { by: 'staff', reason },
    });
  });

  test('is never both cancelled and signed at the same moment', async () => {
    const { id, other, staff, deal } = await caseAt(market, 'visit');

    const outcomes = await outcomesOf([move(staff, id, 'visit', 'contract'), cancel(other, deal)]);

    expect([
      ['ok', 'deal_under_contract'],
      ['case_moved', 'ok'],
    ]).toContainEqual(outcomes);
  });

  test('does not count in the record of the agent whose place the platform took', async () => {
    const { other: agent, offer } = await caseAt(market, 'done', saleByAgent());

    expect(await recordOf(agent, offer)).toBe(0);
  });

  test('counts for the agent who finishes it after the case was cancelled', async () => {
    const { client, other: agent, offer, deal } = await caseAt(market, 'cancelled', saleByAgent());

    await complete(client, deal);

    expect(await recordOf(agent, offer)).toBe(1);
  });
});
