import { randomUUID } from 'node:crypto';

import { postsApi } from '@naranhi/domain/community/api';
import { moderationApi } from '@naranhi/domain/moderation/api';
import {
  commentOn,
  report,
  reportByMany,
  targetOf,
  uphold,
  writtenPost,
} from '@naranhi/domain/test/community/steps';
import { requestWithOffers } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

async function listed(list, query) {
  const moderator = await market.person('moderator');
  return moderator.call(moderationApi[list], { query });
}

const MODERATORS_ONLY = Object.keys(moderationApi).filter((name) => name !== 'report');

test.each(MODERATORS_ONLY)('not even staff can call %s', async (name) => {
  const staff = await market.person('staff');

  const refusal = await refusalOf(staff.call(moderationApi[name], { id: randomUUID() }));

  expect(refusal.code).toBe('wrong_role');
});

test('a reported post is listed once, with its reasons and no word of who gave them', async () => {
  const { author, post, target } = await writtenPost(market);
  await reportByMany(market, target, 1, 'Abuse');
  await reportByMany(market, target, 2, 'Spam');

  expect((await listed('reported')).items).toEqual([
    {
      id: post.id,
      content: {
        targetType: 'post',
        postId: post.id,
        title: post.title,
        body: post.body,
        photoUrls: [],
        hiddenReason: null,
      },
      author: {
        nickname: author.nickname,
        role: 'consumer',
        isVerified: false,
        isSuspended: false,
      },
      reportCount: 3,
      reasons: [
        { reason: 'Spam', count: 2 },
        { reason: 'Abuse', count: 1 },
      ],
      createdAt: expect.any(String),
    },
  ]);
});

test('a reported comment is listed with its own words and author', async () => {
  const { author, reader, post } = await writtenPost(market);

  await report(author, targetOf('comment', await commentOn(post, reader, '광고입니다')));

  expect((await listed('reported')).items).toMatchObject([
    { content: { postId: post.id, body: '광고입니다' }, author: { nickname: reader.nickname } },
  ]);
});

test('a reported offer is listed with its terms and its request', async () => {
  const { owner, offer } = await requestWithOffers(market);

  await report(owner, targetOf('offer', offer));

  expect((await listed('reported')).items).toMatchObject([
    {
      content: { offer: { priceKrw: 600_000 }, request: { category: 'phone' }, isLive: true },
      author: { role: 'phone_seller', isVerified: true },
    },
  ]);
});

test('the queue is paged by when each thing was first reported', async () => {
  const [first, second] = [await writtenPost(market), await writtenPost(market)];
  for (const { target } of [first, second, first]) {
    await reportByMany(market, target, 1);
  }

  const page = await listed('reported', { limit: 1 });
  const rest = await listed('reported', { cursor: page.nextCursor });

  expect([...page.items, ...rest.items]).toMatchObject([
    { id: first.post.id },
    { id: second.post.id },
  ]);
});

test('deleting a post takes it and its comments out of the queue', async () => {
  const { author, reader, post, target } = await writtenPost(market);
  await report(reader, target);
  await report(author, targetOf('comment', await commentOn(post, reader)));

  await author.call(postsApi.delete, { id: post.id });

  expect((await listed('reported')).items).toEqual([]);
});

test('what a moderator hides is counted as hidden, and no longer as reported', async () => {
  const { reader, target } = await writtenPost(market);
  await report(reader, target);

  await uphold(await market.person('moderator'), target);

  expect(await listed('counts')).toEqual({ reported: 0, hidden: 1, suspended: 0 });
});

test('what a moderator hides is listed with the reason', async () => {
  const { post, target } = await writtenPost(market);

  await uphold(await market.person('moderator'), target, 'Advertising');

  expect((await listed('hidden')).items).toMatchObject([
    { id: post.id, content: { hiddenReason: 'Advertising' } },
  ]);
});
