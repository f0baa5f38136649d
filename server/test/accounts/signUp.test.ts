import { accountsApi } from '@naranhi/domain/accounts/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { expect, test } from 'vitest';

import { codeFor, signInWith } from '../support/codes';
import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

const phone = '+821012345678';
const email = 'minji@example.com';

const signUp = (client, fields = {}) =>
  client.call(accountsApi.signUp, {
    body: { role: 'consumer', displayName: '김민지', acceptedTerms: true, ...fields },
  });

test('a newcomer has no role', async () => {
  const newcomer = await signInWith({ phone });

  expect(await newcomer.call(accountsApi.me)).toEqual({ role: null, phone, email: null });
});

test('a newcomer can do nothing before signing up', async () => {
  const newcomer = await signInWith({ phone });

  const refusal = await refusalOf(newcomer.call(requestsApi.mine));

  expect(refusal).toMatchObject({ status: 403, code: 'sign_up_unfinished' });
});

test('signing up turns the same session into a free account', async () => {
  const newcomer = await signInWith({ phone });

  await signUp(newcomer);

  const me = await newcomer.call(accountsApi.me);
  expect(me).toMatchObject({ role: 'consumer', displayName: '김민지', phone, membership: 'free' });
});

test('a professional starts as pending', async () => {
  const account = await signUp(await signInWith({ phone }), { role: 'agent' });

  expect(account.verification).toBe('pending');
});

test.each([
  ['as staff', { role: 'staff' }, 'role'],
  ['without consent', { acceptedTerms: false }, 'acceptedTerms'],
  ['without a name', { displayName: '  ' }, 'displayName'],
  ['as a provider of nothing', { role: 'provider' }, 'providerCategory'],
])('nobody signs up %s', async (_, fields, field) => {
  const refusal = await refusalOf(signUp(await signInWith({ phone }), fields));

  expect(Object.keys(refusal.fields)).toEqual([field]);
});

test('someone who starts by e-mail must give a phone', async () => {
  const refusal = await refusalOf(signUp(await signInWith({ email })));

  expect(refusal.fields.phone.code).toBe('required');
});

test('someone who starts by e-mail signs up with a verified phone', async () => {
  const newcomer = await signInWith({ email });

  const account = await signUp(newcomer, { phone, phoneCode: await codeFor({ phone }) });

  expect(account).toMatchObject({ phone, email });
});

test('a number in use is not given away to someone without its code', async () => {
  await market.person('consumer', { phone });
  const newcomer = await signInWith({ email });

  const refusal = await refusalOf(signUp(newcomer, { phone, phoneCode: '000000' }));

  expect(refusal.code).toBe('code_expired');
});

test('a number in use is refused after a correct code', async () => {
  await market.person('consumer', { phone });
  const newcomer = await signInWith({ email });

  const refusal = await refusalOf(signUp(newcomer, { phone, phoneCode: await codeFor({ phone }) }));

  expect(refusal).toMatchObject({ status: 409, code: 'phone_taken' });
});

test('an unfinished sign-up reserves nothing', async () => {
  await signInWith({ phone });
  const other = await signInWith({ email });

  const account = await signUp(other, { phone, phoneCode: await codeFor({ phone }) });

  expect(account.phone).toBe(phone);
});

test('an account cannot sign up again to change its role', async () => {
  const consumer = await market.person('consumer');

  const refusal = await refusalOf(signUp(consumer, { role: 'agent' }));

  expect(refusal).toMatchObject({ status: 409, code: 'already_signed_up' });
});
