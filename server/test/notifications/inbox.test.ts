import { notificationsApi } from '@naranhi/domain/notifications/api';
import { phoneOffer } from '@naranhi/domain/test/builders';
import { noticesOf, offerOn, openRequest, requestWithOffers } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { connect } from '../support/sockets';

const twoOffers = { offers: [phoneOffer(), phoneOffer()] };

test('what happened while the app was closed is waiting, newest first', async () => {
  const { owner, offers } = await requestWithOffers(market, twoOffers);

  const aliases = (await noticesOf(owner)).map(({ values }) => values.alias);

  expect(aliases).toEqual([offers[1].alias, offers[0].alias]);
});

test('an open app hears the same notification that is stored', async () => {
  const { owner, request } = await openRequest(market);
  const socket = await connect(owner);

  await offerOn(request, await market.person('phone_seller'));

  expect(await socket.heard('notification:new')).toEqual(await noticesOf(owner));
});

test('reading up to one notification leaves the later ones unread', async () => {
  const { owner } = await requestWithOffers(market, twoOffers);
  const [, older] = await noticesOf(owner);

  await owner.call(notificationsApi.markRead, { body: { upTo: older.createdAt } });

  expect(await owner.call(notificationsApi.unread)).toEqual({ count: 1 });
});

test("reading one's own inbox leaves other people's alone", async () => {
  const { owner, sender } = await requestWithOffers(market);

  await sender.call(notificationsApi.markRead, { body: { upTo: market.clock.now() } });

  expect(await owner.call(notificationsApi.unread)).toEqual({ count: 1 });
});
