import { DAY } from '@naranhi/domain/common/time';
import { offersApi } from '@naranhi/domain/offers/api';
import { phoneOffer } from '@naranhi/domain/test/builders';
import { activeDeal, offerOn, post, requestWithOffers, withdraw } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';

/** A seller whose first offer was selected, who withdrew the second, and whose third waits. */
async function busySeller() {
  const { sender } = await activeDeal(market);
  const second = await offerOn(await post(await market.person('consumer')), sender);
  await withdraw(sender, second);
  await offerOn(await post(await market.person('consumer')), sender);
  return sender;
}

const statusesIn = ({ items }) => items.map(({ status }) => status);

test('my offers come newest first, page after page', async () => {
  const seller = await busySeller();

  const first = await seller.call(offersApi.mine, { query: { limit: 2 } });
  const second = await seller.call(offersApi.mine, { query: { cursor: first.nextCursor } });

  expect([first, second].map(statusesIn)).toEqual([['sent', 'withdrawn'], ['selected']]);
});

test.each(['sent', 'withdrawn', 'selected'])('my offers narrow to the %s ones', async (status) => {
  const seller = await busySeller();

  expect(statusesIn(await seller.call(offersApi.mine, { query: { status } }))).toEqual([status]);
});

test('my offers are counted by outcome', async () => {
  const seller = await busySeller();

  const counts = await seller.call(offersApi.counts);

  expect(counts).toEqual({ sent: 1, withdrawn: 1, selected: 1, declined: 0 });
});

test('an offer past the expiry is listed as declined before the job has run', async () => {
  const { sender } = await requestWithOffers(market);
  market.clock.advance(14 * DAY);

  const declined = await sender.call(offersApi.mine, { query: { status: 'declined' } });

  expect(statusesIn(declined)).toEqual(['declined']);
});

test('an offer past the expiry is counted as declined before the job has run', async () => {
  const { sender } = await requestWithOffers(market);
  market.clock.advance(14 * DAY);

  expect(await sender.call(offersApi.counts)).toMatchObject({ sent: 0, declined: 1 });
});

test('my selected offer leads to its deal', async () => {
  const { sender, deal } = await activeDeal(market);

  const { items } = await sender.call(offersApi.mine);

  expect(items[0].deal.id).toBe(deal.id);
});

test('an offer that came after the owner last looked is still new', async () => {
  const { owner, request, offer } = await requestWithOffers(market, {
    offers: [phoneOffer(), phoneOffer()],
  });

  await owner.call(offersApi.markSeen, { id: request.id, body: { upTo: offer.createdAt } });

  const { items } = await owner.call(offersApi.received, { id: request.id });
  expect(items.map(({ isNew }) => isNew)).toEqual([false, true]);
});
