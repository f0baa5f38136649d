import { randomUUID } from 'node:crypto';

import { applyWithLicence } from '@naranhi/dev/uploading';
import { accountsApi } from '@naranhi/domain/accounts/api';
import { noticesOf } from '@naranhi/domain/test/steps';
import { verificationApi } from '@naranhi/domain/verification/api';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { operator } from '../support/operator';
import { outcomesOf, refusalOf } from '../support/refusals';
import { approve, offerFrom, pendingApplication, queueOf, reason, reject } from './steps';

test.each(['consumer', 'phone_seller', 'staff'])('a %s cannot work the queue', async (role) => {
  const scene = { ...(await pendingApplication()), moderator: await market.person(role) };

  const outcomes = await outcomesOf([queueOf(scene.moderator), approve(scene), reject(scene)]);

  expect(outcomes).toEqual(['wrong_role', 'wrong_role', 'wrong_role']);
});

test('an application that does not exist cannot be approved', async () => {
  const moderator = await market.person('moderator');

  expect(await refusalOf(approve({ moderator, id: randomUUID() }))).toMatchObject({ status: 404 });
});

test('an approval lets the same session send offers', async () => {
  const scene = await pendingApplication();

  await approve(scene);

  expect(await offerFrom(scene.seller)).toMatchObject({ status: 'sent' });
});

test('a decided application leaves the queue', async () => {
  const scene = await pendingApplication();

  await approve(scene);

  expect(await queueOf(scene.moderator)).toEqual([]);
});

test('approving twice tells the applicant once', async () => {
  const scene = await pendingApplication();

  await Promise.all([approve(scene), approve(scene)]);

  expect(await noticesOf(scene.seller)).toMatchObject([{ kind: 'verification_approved' }]);
});

test('of an approval and a rejection at the same moment, one stands', async () => {
  const scene = await pendingApplication();

  const outcomes = await outcomesOf([approve(scene), reject(scene)]);

  expect([...outcomes].sort()).toEqual(['application_decided', 'ok']);
  const { verification } = await scene.seller.call(accountsApi.me);
  expect(verification).toBe(outcomes[0] === 'ok' ? 'approved' : 'rejected');
});

test('a rejection needs a reason', async () => {
  const { moderator, id } = await pendingApplication();

  const refusal = await refusalOf(
    moderator.call(verificationApi.reject, { id, body: { reason: ' ' } }),
  );

  expect(refusal.fields.reason.code).toBe('required');
});

test('a rejected professional is told the reason', async () => {
  const scene = await pendingApplication();

  await reject(scene);

  expect(await noticesOf(scene.seller)).toMatchObject([
    { kind: 'verification_rejected', values: { reason } },
  ]);
});

test('a rejected professional who applies again is pending again', async () => {
  const scene = await pendingApplication();
  await reject(scene);

  await applyWithLicence(scene.seller);

  expect(await scene.seller.call(accountsApi.me)).toMatchObject({ verification: 'pending' });
});

test('applying again discards the rejected licence image', async () => {
  const scene = await pendingApplication();
  const [{ licenceImageUrl }] = await queueOf(scene.moderator);
  await reject(scene);

  await applyWithLicence(scene.seller);
  await market.runJobs();

  expect((await scene.moderator.http.get(licenceImageUrl)).status).toBe(404);
});

test('approving a replaced application does not approve its replacement', async () => {
  const scene = await pendingApplication();
  await reject(scene);
  await applyWithLicence(scene.seller);

  expect(await refusalOf(approve(scene))).toMatchObject({ status: 404 });
});

test('an applicant who is made a moderator has no application left to approve', async () => {
  const { seller } = await pendingApplication();

  await operator('grant-role', seller.email, 'moderator');

  expect(await queueOf(seller)).toEqual([]);
});
