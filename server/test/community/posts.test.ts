import { randomUUID } from 'node:crypto';

import { postsApi } from '@naranhi/domain/community/api';
import {
  aPost,
  consumers,
  feedOf,
  like,
  write,
  writtenPost,
} from '@naranhi/domain/test/community/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

test('a reader gets the nickname, and nothing else about the author', async () => {
  const { author, reader, post } = await writtenPost(market);

  expect(await reader.call(postsApi.read, { id: post.id })).toEqual({
    ...aPost(),
    id: post.id,
    nickname: author.nickname,
    isMine: false,
    isEdited: false,
    photoUrls: [],
    isDealReview: false,
    dealId: null,
    likeCount: 0,
    isLiked: false,
    commentCount: 0,
    hidden: false,
    hiddenReason: null,
    createdAt: post.createdAt,
  });
});

test('the feed needs an account', async () => {
  expect(await refusalOf(market.visitor.call(postsApi.feed))).toMatchObject({ status: 401 });
});

test('a post that does not exist is not found', async () => {
  const reader = await market.person('consumer');

  const refusal = await refusalOf(reader.call(postsApi.read, { id: randomUUID() }));

  expect(refusal.status).toBe(404);
});

test.each([
  ['title', '  ', 'required'],
  ['title', '가'.repeat(101), 'too_long'],
  ['body', 'a\0b', 'unreadable_text'],
  ['topic', 'moving', 'invalid_value'],
])('a wrong %s is refused under its field (%#)', async (field, value, code) => {
  const author = await market.person('consumer');

  const { fields } = await refusalOf(write(author, { [field]: value }));

  expect(fields[field].code).toBe(code);
});

test('sending a post again with its key makes no second post', async () => {
  const author = await market.person('consumer');
  const send = () => author.call(postsApi.write, { body: aPost(), idempotencyKey: 'once' });

  await Promise.all([send(), send()]);

  expect(await feedOf(author)).toHaveLength(1);
});

test('an edited post is marked so', async () => {
  const { author, reader, post } = await writtenPost(market);

  await author.call(postsApi.edit, { id: post.id, body: aPost({ title: '고친 제목' }) });

  expect(await feedOf(reader)).toMatchObject([{ title: '고친 제목', isEdited: true }]);
});

test('a deleted post leaves the feed', async () => {
  const { author, reader, post } = await writtenPost(market);

  await author.call(postsApi.delete, { id: post.id });

  expect(await feedOf(reader)).toEqual([]);
});

test.each(['edit', 'delete'])('only its author can %s a post', async (action) => {
  const { reader, post } = await writtenPost(market);

  const refusal = await refusalOf(reader.call(postsApi[action], { id: post.id, body: aPost() }));

  expect(refusal).toMatchObject({ status: 403, code: 'not_author' });
});

test('my posts are mine only', async () => {
  const { author, reader, post } = await writtenPost(market);
  await write(reader);

  const { items } = await author.call(postsApi.mine);

  expect(items).toMatchObject([{ id: post.id, isMine: true }]);
});

test('simultaneous likes count each reader once', async () => {
  const { author, post } = await writtenPost(market);
  const readers = await consumers(market, 8);

  await Promise.all([...readers, ...readers].map((reader) => like(post, reader)));

  expect(await feedOf(author)).toMatchObject([{ likeCount: 8, isLiked: false }]);
});

test('taking a like back leaves the others', async () => {
  const { author, reader, post } = await writtenPost(market);
  await like(post, author);
  await like(post, reader);

  expect(await like(post, reader, false)).toMatchObject({ likeCount: 1, isLiked: false });
});
