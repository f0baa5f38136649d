import { offersApi } from '@naranhi/domain/offers/api';
import { requestWithOffers } from '@naranhi/domain/test/steps';
import { verificationApi } from '@naranhi/domain/verification/api';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { operator } from '../support/operator';
import { refusalOf } from '../support/refusals';
import { approve, newSeller, offerFrom, pendingApplication, reason } from './steps';

const revoke = ({ phone }, why = reason) => operator('revoke-verification', phone, why);

test('revoking a verification withdraws its live offers', async () => {
  const { sender, offer } = await requestWithOffers(market);

  await revoke(sender);

  expect(await sender.call(offersApi.read, { id: offer.id })).toMatchObject({
    status: 'withdrawn',
  });
});

test('a revoked professional cannot send offers', async () => {
  const seller = await market.person('phone_seller');

  await revoke(seller);

  expect(await refusalOf(offerFrom(seller))).toMatchObject({ status: 403 });
});

test('a revoked professional can read why', async () => {
  const scene = await pendingApplication();
  await approve(scene);

  await revoke(scene.seller);

  const { latest } = await scene.seller.call(verificationApi.mine);
  expect(latest).toMatchObject({ status: 'revoked', reason });
});

test('revoking needs a reason', async () => {
  const result = await revoke(await market.person('agent'), ' ');

  expect(result).toEqual({ succeeded: false, output: expect.stringMatching(/^reason: /) });
});

test('only an approval can be revoked', async () => {
  const result = await revoke(await newSeller());

  expect(result).toEqual({
    succeeded: false,
    output: 'This account has no approved verification.',
  });
});
