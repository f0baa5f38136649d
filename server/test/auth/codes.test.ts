import { authApi } from '@naranhi/domain/accounts/api';
import { MINUTE } from '@naranhi/domain/common/time';
import { expect, test, vi } from 'vitest';

import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';

const phone = '+821012345678';

const ask = (body = { phone }) => market.visitor.call(authApi.sendCode, { body });
const verify = (code, contact = { phone }) =>
  market.visitor.call(authApi.verify, { body: { ...contact, code } });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function askForCode() {
  await ask();
  return market.codes.lastTo(phone);
}

test('the code sent to a phone gives tokens', async () => {
  const tokens = await verify(await askForCode());

  expect(Object.keys(tokens)).toEqual(['accessToken', 'refreshToken']);
});

test('an address is the same however it is typed', async () => {
  await ask({ email: ' Name@Example.COM ' });
  const code = market.codes.lastTo('name@example.com');

  expect(await verify(code, { email: 'name@example.com' })).toHaveProperty('accessToken');
});

test('a code works when pasted with a space in it', async () => {
  const code = await askForCode();

  expect(await verify(`${code.slice(0, 3)} ${code.slice(3)}`)).toHaveProperty('accessToken');
});

test('known and unknown accounts get the same reply', async () => {
  const member = await market.person('consumer');

  expect(await ask({ phone: member.phone })).toEqual(await ask({ phone }));
});

test('the code is worded in the language asked for', async () => {
  await ask({ phone, language: 'en' });

  expect(market.codes.sent[0].text).toMatch(/^Your Naranhi code is \d{6}\./);
});

test('a code works once, even when tried twice at the same moment', async () => {
  const code = await askForCode();

  const outcomes = await outcomesOf([verify(code), verify(code)]);

  expect(outcomes.sort()).toEqual(['code_expired', 'ok']);
});

test('a wrong code is refused under its field', async () => {
  const refusal = await refusalOf(verify(otherThan(await askForCode())));

  expect(refusal).toMatchObject({ status: 422, fields: { code: { code: 'wrong_code' } } });
});

test.each([
  [4, 'ok'],
  [5, 'code_expired'],
])('after %i wrong tries the right code is %s', async (tries, outcome) => {
  const code = await askForCode();
  await outcomesOf(Array.from({ length: tries }, () => verify(otherThan(code))));

  expect(await outcomesOf([verify(code)])).toEqual([outcome]);
});

test('a code ends after ten minutes', async () => {
  const code = await askForCode();
  market.clock.advance(10 * MINUTE);

  expect(await refusalOf(verify(code))).toMatchObject({ code: 'code_expired' });
});

test('a code cannot be resent within a minute', async () => {
  await ask();

  expect(await refusalOf(ask())).toMatchObject({ status: 429, code: 'code_just_sent' });
});

test('a new code ends the old one', async () => {
  const oldCode = await askForCode();
  market.clock.advance(MINUTE);
  await ask();

  expect(await refusalOf(verify(oldCode))).toMatchObject({ code: 'wrong_code' });
});

test("asking too soon does not use up a number's codes", async () => {
  for (let taps = 0; taps < 10; taps++) await outcomesOf([ask()]);
  market.clock.advance(MINUTE);

  await expect(ask()).resolves.toBeDefined();
});

test('one number gets ten codes an hour', async () => {
  for (let sent = 0; sent < 10; sent++) {
    await ask();
    market.clock.advance(MINUTE);
  }

  expect(await refusalOf(ask())).toMatchObject({ status: 429 });
});

test('a hundred phones behind one address all get their codes', async () => {
  const phones = Array.from({ length: 100 }, (_, index) => `010-5555-${1000 + index}`);

  await Promise.all(phones.map((phone) => ask({ phone })));

  expect(market.codes.sent).toHaveLength(100);
});

function askWhileGatewayIsDown() {
  market.deps.log.level = 'silent';
  vi.spyOn(market.codes.sender, 'send').mockRejectedValueOnce(new Error('The gateway is down'));
  return refusalOf(ask());
}

test('whoever asks is told when a code could not be sent', async () => {
  expect(await askWhileGatewayIsDown()).toMatchObject({ status: 503, code: 'code_not_sent' });
});

test('a code that could not be sent can be asked for again at once', async () => {
  await askWhileGatewayIsDown();

  expect(await askForCode()).toMatch(/^\d{6}$/);
});
