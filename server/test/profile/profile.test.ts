import { accountsApi } from '@naranhi/domain/accounts/api';
import { dealsApi } from '@naranhi/domain/deals/api';
import { profileApi } from '@naranhi/domain/profile/api';
import { activeDeal, offerOn, post } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { codeFor, signInWith } from '../support/codes';
import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

const phone = '+821012345678';
const email = 'minji@example.com';

const rename = (member, body) => member.call(profileApi.rename, { body });
const change = (member, body) => member.call(profileApi.changeContact, { body });
const changeTo = async (member, contact) =>
  change(member, { ...contact, code: await codeFor(contact) });

test('a profile counts open requests only', async () => {
  const { owner } = await activeDeal(market);
  await post(owner);

  expect(await owner.call(profileApi.activity)).toMatchObject({ openRequests: 1 });
});

test('a profile counts the offers sent, and those selected', async () => {
  const { owner, sender } = await activeDeal(market);
  await offerOn(await post(owner), sender);

  expect(await sender.call(profileApi.activity)).toMatchObject({
    sentOffers: 2,
    selectedOffers: 1,
  });
});

test('changing the nickname leaves the name', async () => {
  const member = await market.person('consumer', { displayName: '김민지' });

  await rename(member, { nickname: ' 잠실 수달 ' });

  const me = await member.call(accountsApi.me);
  expect(me).toMatchObject({ displayName: '김민지', nickname: '잠실 수달' });
});

test.each([
  ['spaces', '  '],
  ['Hangul fillers', '\u3164\u3164'],
  ['a zero-width space', '\u200b'],
])('a name of %s is refused', async (_, displayName) => {
  const refusal = await refusalOf(rename(await market.person('consumer'), { displayName }));

  expect(refusal.fields.displayName.code).toBe('required');
});

test('renaming changes nothing but names', async () => {
  const member = await market.person('agent', { verification: 'pending' });
  const before = await member.call(accountsApi.me);

  await rename(member, { role: 'staff', verification: 'approved', phone });

  expect(await member.call(accountsApi.me)).toEqual(before);
});

test('a deal keeps the name and number that it was made with', async () => {
  const { owner, sender, deal } = await activeDeal(market);

  await rename(owner, { displayName: '새 이름' });
  await changeTo(owner, { phone });

  expect((await sender.call(dealsApi.read, { id: deal.id })).owner).toEqual(deal.owner);
});

test.each([{ phone }, { email }])(
  'after a change to %o, it signs the member in',
  async (contact) => {
    const member = await market.person('consumer');

    await changeTo(member, contact);

    const returning = await signInWith(contact);
    expect(await returning.call(accountsApi.me)).toMatchObject({ id: member.id });
  },
);

test('the old number no longer opens the account', async () => {
  const member = await market.person('consumer');

  await changeTo(member, { phone });

  const stranger = await signInWith({ phone: member.phone });
  expect(await stranger.call(accountsApi.me)).toMatchObject({ role: null });
});

test('the code sent to the old number does not prove the new one', async () => {
  const member = await market.person('consumer');
  const code = await codeFor({ phone: member.phone });

  const refusal = await refusalOf(change(member, { phone, code }));

  expect(refusal.fields).toHaveProperty('code');
});

test('a number in use is not given away to someone without its code', async () => {
  await market.person('consumer', { phone });
  const member = await market.person('consumer');

  const refusal = await refusalOf(change(member, { phone, code: '000000' }));

  expect(refusal.code).toBe('code_expired');
});

test.each([
  [{ phone }, 'phone_taken'],
  [{ email }, 'email_taken'],
])('%o in use is refused after a correct code', async (contact, code) => {
  await market.person('consumer', contact);

  const refusal = await refusalOf(changeTo(await market.person('consumer'), contact));

  expect(refusal).toMatchObject({ status: 409, code });
});

test('a change whose reply was lost can be retried', async () => {
  const member = await market.person('consumer');
  const proof = { phone, code: await codeFor({ phone }) };
  await change(member, proof);

  expect(await change(member, proof)).toMatchObject({ phone });
});
