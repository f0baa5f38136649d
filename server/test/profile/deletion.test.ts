import { once } from 'node:events';

import { applyWithLicence } from '@naranhi/dev/uploading';
import { accountsApi, authApi } from '@naranhi/domain/accounts/api';
import { chatApi } from '@naranhi/domain/chat/api';
import { dealsApi } from '@naranhi/domain/deals/api';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import {
  activeDeal,
  deleteAccount,
  offerOn,
  openRequest,
  requestWithOffers,
} from '@naranhi/domain/test/steps';
import { verificationApi } from '@naranhi/domain/verification/api';
import { expect, test, vi } from 'vitest';

import { signInWith } from '../support/codes';
import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';

test('deletion ends every session at once', async () => {
  const member = await market.person('consumer');
  const otherPhone = await signInWith({ email: member.email });
  const { refreshToken } = await member.tokens();

  await deleteAccount(member);

  const outcomes = await outcomesOf([
    otherPhone.call(accountsApi.me),
    market.visitor.call(authApi.refresh, { body: { refreshToken } }),
  ]);
  expect(outcomes).toEqual(['signed_out', 'signed_out']);
});

test('deletion disconnects the socket', async () => {
  const member = await market.person('consumer');
  const disconnection = once(await connect(member), 'disconnect');

  await deleteAccount(member);

  expect(await disconnection).toContain('io server disconnect');
});

test("a deleted account's number starts afresh", async () => {
  const member = await market.person('consumer');

  await deleteAccount(member);

  const newcomer = await signInWith({ phone: member.phone });
  expect(await newcomer.call(accountsApi.me)).toMatchObject({ role: null });
});

test("a deleted account's open request leaves Browse", async () => {
  const { owner, sender } = await requestWithOffers(market);

  await deleteAccount(owner);

  expect((await sender.call(requestsApi.browse)).items).toEqual([]);
});

test.each([
  ['no offers', { offers: [] }],
  ['an offer', {}],
])("a deleted account's request with %s cannot be read", async (_, options) => {
  const { owner, request } = await requestWithOffers(market, options);
  const seller = await market.person('phone_seller');

  await deleteAccount(owner);

  const refusal = await refusalOf(seller.call(requestsApi.read, { id: request.id }));
  expect(refusal.status).toBe(404);
});

test("offers on a deleted account's request stay in their senders' lists, declined", async () => {
  const { owner, sender, offer } = await requestWithOffers(market);

  await deleteAccount(owner);

  const { items } = await sender.call(offersApi.mine);
  expect(items).toMatchObject([{ id: offer.id, status: 'declined' }]);
});

test("a deleted account's live offers are withdrawn", async () => {
  const { owner, sender, offer } = await requestWithOffers(market);

  await deleteAccount(sender);

  expect(await owner.call(offersApi.read, { id: offer.id })).toMatchObject({ status: 'withdrawn' });
});

test('an offer sent at the moment of deletion does not stay live', async () => {
  const { owner, request } = await openRequest(market);
  const seller = await market.person('phone_seller');

  await outcomesOf([offerOn(request, seller), deleteAccount(seller)]);

  expect(await owner.call(requestsApi.read, { id: request.id })).toMatchObject({ offerCount: 0 });
});

test('the other party keeps the deal, with both contacts', async () => {
  const { owner, sender, deal } = await activeDeal(market);

  await deleteAccount(sender);

  expect(await owner.call(dealsApi.read, { id: deal.id })).toEqual(deal);
});

test('the other party keeps the chat', async () => {
  const { owner, sender, deal } = await activeDeal(market);
  const socket = await connect(owner);
  await socket.emitWithAck('message', { chatId: deal.chatId, body: '내일 방문할게요' });

  await deleteAccount(owner);

  const { items } = await sender.call(chatApi.messages, { id: deal.chatId });
  expect(items).toMatchObject([{ body: '내일 방문할게요' }]);
});

test('deletion removes the licence image at once', async () => {
  const agent = await market.person('agent', { verification: 'pending' });
  await applyWithLicence(agent);

  await deleteAccount(agent);

  expect(market.files.size).toBe(0);
});

test("a deleted account's application leaves the queue", async () => {
  const agent = await market.person('agent', { verification: 'pending' });
  await applyWithLicence(agent);

  await deleteAccount(agent);

  const moderator = await market.person('moderator');
  expect((await moderator.call(verificationApi.queue)).items).toEqual([]);
});

test('a deletion that fails at its last step leaves the account whole', async () => {
  const agent = await market.person('agent', { verification: 'pending' });
  const application = await applyWithLicence(agent);
  vi.spyOn(market.deps.fileStore, 'remove').mockRejectedValue(new Error('The disk is read-only'));
  market.deps.log.level = 'silent';

  await refusalOf(deleteAccount(agent));

  expect(await agent.call(verificationApi.mine)).toEqual({ latest: application });
});
