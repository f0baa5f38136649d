import { DAY } from '@naranhi/domain/common/time';
import { requestsApi } from '@naranhi/domain/requests/api';
import { inDays, movingRequest, phoneRequest } from '@naranhi/domain/test/builders';
import { plusFor } from '@naranhi/domain/test/membership/steps';
import { close, noticesOf, offerOn, post } from '@naranhi/domain/test/steps';
import { pino } from 'pino';
import { describe, expect, test } from 'vitest';

import { expireRequests } from '../../src/requests/expiry.actions';
import { market } from '../support/market';
import { operator } from '../support/operator';
import { refusalOf } from '../support/refusals';

async function selfReposting({ terms = phoneRequest(), plusDays = 90 } = {}) {
  const owner = await market.person('consumer', plusFor(plusDays));
  return { owner, request: await post(owner, { ...terms, autoRepost: true }) };
}

async function expire() {
  market.clock.advance(14 * DAY);
  await expireRequests(market.deps);
}

/** Expires on a database that cannot store a new request of this owner's. */
async function expireWhileFailingFor(owner) {
  const { database } = market.deps;
  const failing = ({ requests, ...others }) => ({
    ...others,
    requests: {
      ...requests,
      add: (it) => (it.ownerId === owner.id ? Promise.reject(new Error()) : requests.add(it)),
    },
  });
  const transaction = (work) => database.transaction((repositories) => work(failing(repositories)));

  market.clock.advance(14 * DAY);
  await expireRequests({
    ...market.deps,
    database: { ...database, transaction },
    log: pino({ level: 'silent' }),
  });
}

const requestsOf = async (owner) => (await owner.call(requestsApi.mine)).items;
const statusesOf = async (owner) => (await requestsOf(owner)).map(({ status }) => status);

test('a request on Free cannot be set to repost itself', async () => {
  const owner = await market.person('consumer');

  const refusal = await refusalOf(post(owner, phoneRequest({}, { autoRepost: true })));

  expect(refusal).toMatchObject({ status: 403, code: 'auto_repost_needs_plus' });
});

test('at expiry a copy opens with the same terms and none of the offers', async () => {
  const { owner, request } = await selfReposting();
  await offerOn(request, await market.person('phone_seller'));

  await expire();

  expect(await requestsOf(owner)).toMatchObject([
    { status: 'open', phoneFields: request.phoneFields, offerCount: 0 },
    { status: 'expired', id: request.id },
  ]);
});

test('the owner gets one notice, which opens the copy', async () => {
  const { owner } = await selfReposting();

  await expire();

  const [copy] = await requestsOf(owner);
  expect(await noticesOf(owner)).toMatchObject([{ kind: 'auto_reposted', link: { id: copy.id } }]);
});

test('the earlier offerers are invited to the copy', async () => {
  const { request } = await selfReposting();
  const seller = await market.person('phone_seller');
  await offerOn(request, seller);

  await expire();

  expect((await noticesOf(seller))[0]).toMatchObject({ kind: 'request_reposted' });
});

test('the copy does not repost itself again', async () => {
  const { owner } = await selfReposting();
  await expire();

  await expire();

  expect(await statusesOf(owner)).toEqual(['expired', 'expired']);
});

test('three processes at once make one copy', async () => {
  const { owner } = await selfReposting();
  market.clock.advance(14 * DAY);

  await Promise.all([market.runJobs(), market.runJobs(), market.runJobs()]);

  expect(await statusesOf(owner)).toEqual(['open', 'expired']);
});

test('a request that its owner reposted before the job ran gets no second copy', async () => {
  const { owner, request } = await selfReposting();
  market.clock.advance(14 * DAY);
  await post(owner, phoneRequest({}, { repostOf: request.id }));

  await market.runJobs();

  expect(await statusesOf(owner)).toEqual(['open', 'expired']);
});

test('a closed request does not repost itself', async () => {
  const { owner, request } = await selfReposting();
  await close(owner, request);

  await expire();

  expect(await statusesOf(owner)).toEqual(['closed']);
});

describe.each([
  ['Plus has ended', { plusDays: 10 }, 'auto_repost_plus_ended'],
  [
    'its date has passed',
    { terms: movingRequest({ serviceDate: inDays(10) }) },
    'auto_repost_date_passed',
  ],
])('when %s', (_why, scene, kind) => {
  test('the request only expires', async () => {
    const { owner } = await selfReposting(scene);

    await expire();

    expect(await statusesOf(owner)).toEqual(['expired']);
  });

  test('its owner is told why there is no copy', async () => {
    const { owner, request } = await selfReposting(scene);

    await expire();

    expect(await noticesOf(owner)).toMatchObject([{ kind, link: { id: request.id } }]);
  });
});

test('a repost that fails holds up no other', async () => {
  const unlucky = await selfReposting();
  const { owner } = await selfReposting();

  await expireWhileFailingFor(unlucky.owner);

  expect(await statusesOf(owner)).toEqual(['open', 'expired']);
});

test('a repost that fails does not undo the expiry', async () => {
  const { owner, request } = await selfReposting();
  const seller = await market.person('phone_seller');
  await offerOn(request, seller);

  await expireWhileFailingFor(owner);

  expect(await noticesOf(seller)).toMatchObject([{ kind: 'offer_lapsed' }]);
});

test('a repost that fails is made in the next round', async () => {
  const { owner } = await selfReposting();
  await expireWhileFailingFor(owner);

  await market.runJobs();

  expect(await statusesOf(owner)).toEqual(['open', 'expired']);
});

test('a repost that was waiting is dropped if its owner can no longer post', async () => {
  const { owner } = await selfReposting();
  await expireWhileFailingFor(owner);
  await operator('grant-role', owner.email, 'staff');

  await market.runJobs();

  expect(await statusesOf(owner)).toEqual(['expired']);
  expect(await noticesOf(owner)).toEqual([]);
});
