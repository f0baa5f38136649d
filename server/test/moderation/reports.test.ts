import { randomUUID } from 'node:crypto';

import { postsApi } from '@naranhi/domain/community/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { sellRequest } from '@naranhi/domain/test/builders';
import {
  commentOn,
  commentsOn,
  consumers,
  feedOf,
  hiddenPost,
  like,
  report,
  reportByMany,
  targetOf,
  writtenPost,
} from '@naranhi/domain/test/community/steps';
import { noticesOf, openRequest, requestWithOffers } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';

test('four reports leave a post in the feed', async () => {
  const { reader, target } = await writtenPost(market);

  await reportByMany(market, target, 4);

  expect(await feedOf(reader)).toHaveLength(1);
});

test.each([{}, { search: '전세' }])(
  'five reports take a post out of the feed for %o',
  async (query) => {
    const { reader } = await hiddenPost(market);

    expect(await feedOf(reader, query)).toEqual([]);
  },
);

test('its author still sees a hidden post, with the commonest reason', async () => {
  const { author, target } = await writtenPost(market);

  await reportByMany(market, target, 2, 'Abuse');
  await reportByMany(market, target, 3, 'Fraud');

  expect(await feedOf(author)).toMatchObject([{ hidden: true, hiddenReason: 'Fraud' }]);
});

test.each([5, 9])('%i simultaneous reports hide a post once', async (count) => {
  const { author, target } = await writtenPost(market);
  const reporters = await consumers(market, count);

  await outcomesOf(reporters.map((reporter) => report(reporter, target, 'Spam')));

  expect(await noticesOf(author)).toMatchObject([
    { kind: 'post_under_review', values: { reason: 'Spam' } },
  ]);
});

test('of five reports that one person sends at once, one is filed', async () => {
  const { reader, target } = await writtenPost(market);

  const outcomes = await outcomesOf(Array.from({ length: 5 }, () => report(reader, target)));

  expect(outcomes.sort()).toEqual([...Array(4).fill('already_reported'), 'ok']);
});

test('one person cannot hide a post by reporting it five times', async () => {
  const { reader, target } = await writtenPost(market);

  await outcomesOf(Array.from({ length: 5 }, () => report(reader, target)));

  expect(await feedOf(reader)).toHaveLength(1);
});

test.each([
  ['read', (post, reader) => reader.call(postsApi.read, { id: post.id })],
  ['list the comments on', commentsOn],
  ['comment on', commentOn],
  ['like', like],
])('other people cannot %s a hidden post', async (_, act) => {
  const { reader, post } = await hiddenPost(market);

  expect(await refusalOf(act(post, reader))).toMatchObject({ status: 404 });
});

test('not even its author can comment on a hidden post', async () => {
  const { author, post } = await hiddenPost(market);

  expect(await refusalOf(commentOn(post, author))).toMatchObject({ code: 'post_is_hidden' });
});

async function hiddenComment() {
  const { author: other, reader: commenter, post } = await writtenPost(market);
  await reportByMany(market, targetOf('comment', await commentOn(post, commenter)));
  return { post, commenter, other };
}

test('five reports hide a comment', async () => {
  const { post, other } = await hiddenComment();

  expect(await commentsOn(post, other)).toEqual([]);
});

test('its author still sees a hidden comment', async () => {
  const { post, commenter } = await hiddenComment();

  expect(await commentsOn(post, commenter)).toMatchObject([{ hidden: true }]);
});

test('five reports leave a request open', async () => {
  const { owner, request } = await openRequest(market, sellRequest());

  await reportByMany(market, targetOf('request', request));

  expect(await owner.call(requestsApi.read, { id: request.id })).toMatchObject({ status: 'open' });
});

test('nobody can report their own post', async () => {
  const { author, target } = await writtenPost(market);

  expect(await refusalOf(report(author, target))).toMatchObject({ code: 'cannot_report_own' });
});

test.each(['offer', 'request'])(
  'an agent cannot report a phone %s, which they cannot see',
  async (type) => {
    const scene = await requestWithOffers(market);
    const agent = await market.person('agent');

    expect(await refusalOf(report(agent, targetOf(type, scene[type])))).toMatchObject({
      status: 404,
    });
  },
);

test.each(['post', 'comment', 'offer', 'request'])(
  'a missing %s cannot be reported',
  async (type) => {
    const reporter = await market.person('consumer');

    const refusal = await refusalOf(report(reporter, targetOf(type, { id: randomUUID() })));

    expect(refusal.status).toBe(404);
  },
);

test('a report needs a reason', async () => {
  const { reader, target } = await writtenPost(market);

  const { fields } = await refusalOf(report(reader, target, ' '));

  expect(fields.reason.code).toBe('required');
});

test("a report refreshes the moderators' screens", async () => {
  const { reader, target } = await writtenPost(market);
  const socket = await connect(await market.person('moderator'));

  await report(reader, target);

  expect(await socket.heard('mine:changed')).toHaveLength(1);
});
