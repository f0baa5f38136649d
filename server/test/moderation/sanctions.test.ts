import { accountsApi } from '@naranhi/domain/accounts/api';
import { moderationApi } from '@naranhi/domain/moderation/api';
import { offersApi } from '@naranhi/domain/offers/api';
import { suspend, targetOf, write, writtenPost } from '@naranhi/domain/test/community/steps';
import { requestWithOffers } from '@naranhi/domain/test/steps';
import { beforeEach, expect, test } from 'vitest';

import { signInWith } from '../support/codes';
import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';

let moderator;

beforeEach(async () => {
  moderator = await market.person('moderator');
});

async function suspendedAuthor() {
  const { author, target } = await writtenPost(market);
  await suspend(moderator, target, 'Fraud');
  const { items } = await moderator.call(moderationApi.suspensions);
  return { author, suspension: items[0] };
}

test('suspension signs the account out', async () => {
  const { author } = await suspendedAuthor();

  expect(await refusalOf(author.call(accountsApi.me))).toMatchObject({ status: 401 });
});

test('a suspended account cannot sign in', async () => {
  const { author } = await suspendedAuthor();

  const refusal = await refusalOf(signInWith({ phone: author.phone }));

  expect(refusal.code).toBe('account_suspended');
});

test("suspension withdraws the account's offers", async () => {
  const { owner, offer } = await requestWithOffers(market);

  await suspend(moderator, targetOf('offer', offer));

  expect(await owner.call(offersApi.read, { id: offer.id })).toMatchObject({ status: 'withdrawn' });
});

test("suspension closes the account's requests", async () => {
  const { sender, request, offer } = await requestWithOffers(market);

  await suspend(moderator, targetOf('request', request));

  expect((await sender.call(offersApi.read, { id: offer.id })).request.status).toBe('closed');
});

test('a suspension is listed by nickname, with its reason', async () => {
  const { author, suspension } = await suspendedAuthor();

  expect(suspension).toEqual({
    id: expect.not.stringMatching(author.id),
    nickname: author.nickname,
    role: 'consumer',
    reason: 'Fraud',
    createdAt: expect.any(String),
  });
});

test('once its suspension is lifted, an account can sign in', async () => {
  const { author, suspension } = await suspendedAuthor();

  await moderator.call(moderationApi.lift, { id: suspension.id });

  const returning = await signInWith({ phone: author.phone });
  expect(await returning.call(accountsApi.me)).toMatchObject({ id: author.id });
});

test('two simultaneous suspensions make one', async () => {
  const { target } = await writtenPost(market);

  const outcomes = await outcomesOf([suspend(moderator, target), suspend(moderator, target)]);

  expect(outcomes.sort()).toEqual(['already_suspended', 'ok']);
});

test('a moderator cannot be suspended', async () => {
  const target = targetOf('post', await write(moderator));

  expect(await refusalOf(suspend(moderator, target))).toMatchObject({
    code: 'cannot_suspend_staff',
  });
});

test("a verification can be revoked through its holder's offer", async () => {
  const { sender, offer } = await requestWithOffers(market);
  const body = { ...targetOf('offer', offer), reason: 'The shop has closed' };

  await moderator.call(moderationApi.revokeVerification, { body });

  expect(await sender.call(accountsApi.me)).toMatchObject({ verification: 'rejected' });
});
