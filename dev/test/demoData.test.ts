import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { postsApi } from '@naranhi/domain/community/api';
import { twoYearCost } from '@naranhi/domain/comparing/phoneCost';
import { dealsApi } from '@naranhi/domain/deals/api';
import { agentFee } from '@naranhi/domain/fees/fees';
import { matchesApi } from '@naranhi/domain/matches/api';
import { membershipApi } from '@naranhi/domain/membership/api';
import { moderationApi } from '@naranhi/domain/moderation/api';
import { notificationsApi } from '@naranhi/domain/notifications/api';
import { offersApi } from '@naranhi/domain/offers/api';
import { OFFER_STATUSES } from '@naranhi/domain/offers/status';
import { DISTRICTS } from '@naranhi/domain/places/districts';
import { requestsApi } from '@naranhi/domain/requests/api';
import { verificationApi } from '@naranhi/domain/verification/api';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { clientOf } from '../src/client';
import { CAST } from '../src/demo/cast';
import { addDemoDataOnce } from '../src/demo/demoData';
import { memoryDatabase } from '../src/memory/database';
import { startSandbox } from '../src/sandbox';
import { memoryFileStore } from '../src/standIns/memoryFileStore';

// When yesterday is nearest, a story is likeliest to run past the present.
const JUST_AFTER_MIDNIGHT = '2028-03-01T00:01:00+09:00';

let sandbox;
const cast = {};

beforeAll(async () => {
  vi.useFakeTimers({ now: new Date(JUST_AFTER_MIDNIGHT), toFake: ['Date'] });
  const database = memoryDatabase();
  await addDemoDataOnce(database, memoryFileStore(new Map()));
  sandbox = await startSandbox({ database });
  for (const [part, { phone }] of Object.entries(CAST)) {
    const { data: tokens } = await sandbox.visitor.http.post('/dev/sessions', { contact: phone });
    cast[part] = clientOf(sandbox.url, () => tokens.accessToken);
  }
});

afterAll(() => sandbox.stop());

const list = async (person, endpoint, input) => (await person.call(endpoint, input)).items;
const kindsOf = (items, kindOf) => new Set(items.map(kindOf));
const openRequestsOf = (owner) => list(owner, requestsApi.mine, { query: { state: 'open' } });

async function offersOn(category) {
  const requests = await openRequestsOf(cast.consumer);
  const { id } = requests.find((request) => request.category === category);
  return list(cast.consumer, offersApi.received, { id });
}

test.each([
  ['agent', 'apt_sell'],
  ['agent', 'apt_find'],
  ['phoneSeller', 'phone'],
  ['internetProvider', 'internet'],
  ['mover', 'moving'],
])('the %s has %s requests left to answer', async (part, category) => {
  const listed = await list(cast[part], requestsApi.browse, { query: { category } });

  expect(listed).toContainEqual(expect.objectContaining({ myOffer: null }));
});

test.each(DISTRICTS)('a flat is on offer in %s', async (district) => {
  expect(await list(cast.agent, requestsApi.browse, { query: { district } })).not.toEqual([]);
});

test('the list of flats runs to another page', async () => {
  const { nextCursor } = await cast.newcomer.call(requestsApi.browse);

  expect(nextCursor).not.toBeNull();
});

test('the consumer has requests in every state', async () => {
  const requests = await list(cast.consumer, requestsApi.mine);

  expect(kindsOf(requests, ({ status }) => status)).toEqual(
    new Set(['open', 'selected', 'closed', 'expired']),
  );
});

test('the consumer has deals in every state', async () => {
  const deals = await list(cast.consumer, dealsApi.mine);

  expect(kindsOf(deals, ({ status }) => status)).toEqual(
    new Set(['active', 'completed', 'cancelled']),
  );
});

test('the consumer has one unread message', async () => {
  const deals = await list(cast.consumer, dealsApi.mine);

  expect(deals.map(({ unreadCount }) => unreadCount).filter(Boolean)).toEqual([1]);
});

test.each([
  ['consumer', 2],
  ['plusMember', 4],
  ['newcomer', 0],
])('the %s has %i open requests', async (part, count) => {
  expect(await openRequestsOf(cast[part])).toHaveLength(count);
});

test('the consumer’s flat has offers that she has seen and new ones', async () => {
  expect(kindsOf(await offersOn('apt_sell'), ({ isNew }) => isNew)).toEqual(new Set([true, false]));
});

test('one estimate for the consumer’s flat is limited by law', async () => {
  const limited = (await offersOn('apt_sell')).filter(
    ({ priceKrw, commissionPct = 0 }) =>
      agentFee({ method: 'sale', priceKrw }, commissionPct).isLimitedByLaw,
  );

  expect(limited).toHaveLength(1);
});

test('the phone offer with the lowest total is not the cheapest over two years', async () => {
  const offers = await offersOn('phone');
  const lowestBy = (cost) => offers.toSorted((one, other) => cost(one) - cost(other))[0];

  expect(lowestBy((offer) => offer.totalCostKrw)).not.toBe(
    lowestBy((offer) => twoYearCost(offer).totalKrw),
  );
});

test('the seeker has several matches', async () => {
  const [{ id }] = await openRequestsOf(cast.seeker);
  const { count } = await cast.seeker.call(matchesApi.count, { id });

  expect(count).toBeGreaterThanOrEqual(3);
});

test.each(['agent', 'phoneSeller', 'internetProvider', 'mover'])(
  'the %s has completed a deal',
  async (part) => {
    const deals = await list(cast[part], dealsApi.mine);

    expect(deals).toContainEqual(expect.objectContaining({ status: 'completed' }));
  },
);

test('the agent has offers with every outcome', async () => {
  const offers = await list(cast.agent, offersApi.mine);

  expect(kindsOf(offers, ({ status }) => status)).toEqual(new Set(OFFER_STATUSES));
});

test.each([
  ['agent', 'approved'],
  ['pendingAgent', 'pending'],
  ['rejectedSeller', 'rejected'],
])('the licence of the %s is %s', async (part, status) => {
  expect(await cast[part].call(verificationApi.mine)).toMatchObject({ latest: { status } });
});

test.each([
  { stage: 'visit' },
  { stage: 'contract' },
  { stage: 'registration' },
  { stage: 'done' },
  { stage: 'cancelled' },
  { filter: 'unclaimed' },
  { filter: 'overdue' },
])('staff find a case under %o', async (query) => {
  expect(await list(cast.staff, brokerageApi.queue, { query })).not.toEqual([]);
});

test('staff have Plus requests to decide', async () => {
  expect(await list(cast.staff, membershipApi.queue)).toHaveLength(2);
});

test('the moderator has a report on every kind of target', async () => {
  const reported = await list(cast.moderator, moderationApi.reported);

  expect(kindsOf(reported, ({ content }) => content.targetType)).toEqual(
    new Set(['post', 'comment', 'offer', 'request']),
  );
});

test.each([
  ['photos', (post) => post.photoUrls.length > 0],
  ['comments', (post) => post.commentCount > 0],
  ['likes', (post) => post.likeCount > 0],
  ['the badge of a deal', (post) => post.isDealReview],
])('the feed has a post with %s', async (_, hasIt) => {
  const feed = await list(cast.newcomer, postsApi.feed);

  expect(feed.some(hasIt)).toBe(true);
});

test.each(Object.keys(CAST))('the %s was told of nothing in the future', async (part) => {
  const notifications = await list(cast[part], notificationsApi.list);

  expect(notifications.filter(({ createdAt }) => createdAt > sandbox.clock.now())).toEqual([]);
});
