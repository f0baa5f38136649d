import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { dealsApi } from '@naranhi/domain/deals/api';
import {
  handOver,
  move,
  sale,
  saleByAgent,
  waitingCase,
} from '@naranhi/domain/test/brokerageSteps';
import { directOffer, findRequest, inDays } from '@naranhi/domain/test/builders';
import { activeDeal } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';
import { countsOf, setShare } from './support';

test('a case starts at visit with no staff, at half the legal maximum', async () => {
  const { owner, deal } = await activeDeal(market, sale());

  const opened = await handOver(owner, deal);

  expect(opened).toMatchObject({
    dealId: deal.id,
    stage: 'visit',
    staffId: null,
    feeKrw: 2_962_500,
  });
});

test('whichever consumer hands over becomes the client', async () => {
  const { sender, deal } = await activeDeal(market, sale());

  expect(await handOver(sender, deal)).toMatchObject({ seat: 'client', myPart: 'buyer' });
});

test('the deal shows its case and the stage', async () => {
  const { id, deal, other } = await waitingCase(market);

  expect(await other.call(dealsApi.read, { id: deal.id })).toMatchObject({
    brokerage: true,
    brokerageCase: { id, stage: 'visit' },
  });
});

test('a seeker’s case is named after the flat that was proposed', async () => {
  const proposedFlat = { complexName: '리센츠', areaM2: 84, floor: 7, availableDate: inDays(30) };
  const offers = [directOffer({ proposedFlat })];
  const { owner, deal } = await activeDeal(market, { ...sale(), terms: findRequest(), offers });

  expect((await handOver(owner, deal)).homeName).toBe('리센츠');
});

test('staff are told that a case is waiting', async () => {
  const { staff } = await waitingCase(market);

  expect(await countsOf('case_waiting', [staff])).toEqual([1]);
});

test('the other party is told of the hand-over', async () => {
  const { client, other } = await waitingCase(market);

  expect(await countsOf('case_opened', [client, other])).toEqual([0, 1]);
});

test('an agent is told that the platform takes their place', async () => {
  const { other: agent } = await waitingCase(market, saleByAgent());

  expect(await countsOf('case_replaces_agent', [agent])).toEqual([1]);
});

test('the fee follows the share that the operator has set', async () => {
  const { owner, deal } = await activeDeal(market, sale());
  await setShare(40);

  expect((await handOver(owner, deal)).feeKrw).toBe(2_370_000);
});

test('nothing is handed over at a fee other than the one that the client saw', async () => {
  const { owner, deal } = await activeDeal(market, sale());
  await setShare(60);

  const call = owner.call(brokerageApi.handOver, {
    id: deal.id,
    body: { quotedFeeKrw: 2_962_500 },
  });

  expect(await refusalOf(call)).toMatchObject({ status: 409, code: 'quote_changed' });
});

test('a phone deal cannot be handed over', async () => {
  const { owner, deal } = await activeDeal(market);

  expect(await refusalOf(handOver(owner, deal))).toMatchObject({
    status: 403,
    code: 'not_an_apartment_deal',
  });
});

test('an agent cannot hand a deal over', async () => {
  const { sender, deal } = await activeDeal(market, saleByAgent());

  expect((await refusalOf(handOver(sender, deal))).status).toBe(403);
});

test('a stranger cannot hand a deal over', async () => {
  const { deal } = await activeDeal(market, sale());

  expect((await refusalOf(handOver(await market.person('consumer'), deal))).status).toBe(404);
});

test('a completed deal cannot be handed over', async () => {
  const { owner, deal } = await activeDeal(market, sale());
  await owner.call(dealsApi.complete, { id: deal.id });

  expect((await refusalOf(handOver(owner, deal))).code).toBe('deal_completed');
});

test('both parties handing over at once give one case', async () => {
  const { owner, sender, deal } = await activeDeal(market, sale());

  const outcomes = await outcomesOf([handOver(owner, deal), handOver(sender, deal)]);

  expect(outcomes.sort()).toEqual(['already_handed_over', 'ok']);
});

test('a repeated hand-over gives the case that the first one made', async () => {
  const { owner, deal } = await activeDeal(market, sale());
  const send = () => owner.call(brokerageApi.handOver, { id: deal.id, idempotencyKey: 'once' });
  const first = await send();

  expect(await send()).toEqual(first);
});

test('a deal whose case was cancelled can be handed over again', async () => {
  const { id, client, deal } = await waitingCase(market);
  await move(client, id, 'visit', 'cancelled');

  expect((await handOver(client, deal)).id).not.toBe(id);
});
