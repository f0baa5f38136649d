import { randomUUID } from 'node:crypto';

import { applyWithLicence, uploadImage } from '@naranhi/dev/uploading';
import { accountsApi } from '@naranhi/domain/accounts/api';
import { DAY, MINUTE } from '@naranhi/domain/common/time';
import { offersApi } from '@naranhi/domain/offers/api';
import { noticesOf, offerOn, post, requestWithOffers } from '@naranhi/domain/test/steps';
import { verificationApi } from '@naranhi/domain/verification/api';
import { expect, test } from 'vitest';

import { revokeVerification } from '../../src/verification/deciding.actions';
import { transact } from '../../src/work';
import { market } from '../support/market';
import { operator } from '../support/operator';
import { outcomesOf, refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';

const business = { businessName: '강변모바일', registrationNumber: '214-86-01234' };
const reason = 'The number cannot be read.';

const newSeller = () => market.person('phone_seller', { verification: 'pending' });

async function pendingApplication() {
  const seller = await newSeller();
  const { id } = await applyWithLicence(seller, business);
  return { seller, id, moderator: await market.person('moderator') };
}

const approve = ({ moderator, id }) => moderator.call(verificationApi.approve, { id });
const reject = ({ moderator, id }) =>
  moderator.call(verificationApi.reject, { id, body: { reason } });
const revoke = ({ id }) => transact(market.deps, (work) => revokeVerification(work, id, reason));
const queueOf = async (moderator) => (await moderator.call(verificationApi.queue)).items;
const offerFrom = async (seller) => offerOn(await post(await market.person('consumer')), seller);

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

test('an applicant who is made a moderator has no application left to approve', async () => {
  const { seller } = await pendingApplication();

  await operator('grant-role', seller.email, 'moderator');

  expect(await queueOf(seller)).toEqual([]);
});
