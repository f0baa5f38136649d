import { randomUUID } from 'node:crypto';

import { applyWithLicence, uploadImage } from '@naranhi/dev/uploading';
import { DAY, MINUTE } from '@naranhi/domain/common/time';
import { verificationApi } from '@naranhi/domain/verification/api';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';
import { business, newSeller, pendingApplication, queueOf } from './steps';

test('a professional has no application until they apply', async () => {
  const seller = await newSeller();

  expect(await seller.call(verificationApi.mine)).toEqual({ latest: null });
});

test("an application joins the moderators' queue", async () => {
  const { id, moderator } = await pendingApplication();

  expect(await queueOf(moderator)).toMatchObject([
    { id, ...business, applicant: { role: 'phone_seller' } },
  ]);
});

test("a moderator can open an application's licence", async () => {
  const { moderator } = await pendingApplication();

  const [{ licenceImageUrl }] = await queueOf(moderator);

  expect((await moderator.http.get(licenceImageUrl)).status).toBe(200);
});

test("a new application refreshes a moderator's open console", async () => {
  const socket = await connect(await market.person('moderator'));

  await applyWithLicence(await newSeller());

  expect(await socket.heard('mine:changed')).toHaveLength(1);
});

test('the queue runs oldest first, page by page', async () => {
  const { id: older, moderator } = await pendingApplication();
  market.clock.advance(MINUTE);
  const { id: newer } = await applyWithLicence(await newSeller());

  const first = await moderator.call(verificationApi.queue, { query: { limit: 1 } });
  const rest = await moderator.call(verificationApi.queue, { query: { cursor: first.nextCursor } });

  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([older, newer]);
});

test('a consumer cannot apply', async () => {
  const consumer = await market.person('consumer');
  const body = { ...business, uploadId: randomUUID() };

  const refusal = await refusalOf(consumer.call(verificationApi.apply, { body }));

  expect(refusal).toMatchObject({ status: 403, code: 'wrong_role' });
});

test('an application needs an image, a business name and a number', async () => {
  const seller = await newSeller();

  const { fields } = await refusalOf(seller.call(verificationApi.apply, { body: {} }));

  expect(Object.keys(fields)).toEqual(['businessName', 'registrationNumber', 'uploadId']);
});

test.each([
  ["someone else's licence", async () => uploadImage(await newSeller(), 'licence')],
  ["a post's photo", (seller) => uploadImage(seller, 'post')],
  ['an image that does not exist', async () => ({ id: randomUUID() })],
])('an application cannot use %s', async (_, upload) => {
  const seller = await newSeller();
  const body = { ...business, uploadId: (await upload(seller)).id };

  const refusal = await refusalOf(seller.call(verificationApi.apply, { body }));

  expect(refusal).toMatchObject({ status: 422, code: 'upload_unusable' });
});

test('applying twice at once makes one application', async () => {
  const seller = await newSeller();

  const outcomes = await outcomesOf([applyWithLicence(seller), applyWithLicence(seller)]);

  expect(outcomes.sort()).toEqual(['already_applied', 'ok']);
});

test('a verified professional cannot apply again', async () => {
  const refusal = await refusalOf(applyWithLicence(await market.person('agent')));

  expect(refusal).toMatchObject({ status: 409, code: 'already_verified' });
});

test('a licence in use is not cleaned up', async () => {
  const { moderator } = await pendingApplication();

  market.clock.advance(8 * DAY);
  await market.runJobs();

  const [{ licenceImageUrl }] = await queueOf(moderator);
  expect((await moderator.http.get(licenceImageUrl)).status).toBe(200);
});
