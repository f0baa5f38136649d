import { commentsApi } from '@naranhi/domain/community/api';
import { commentOn, commentsOn, feedOf, writtenPost } from '@naranhi/domain/test/community/steps';
import { noticesOf } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

test('a comment gives the nickname, and nothing else about its author', async () => {
  const { author, reader, post } = await writtenPost(market);

  const { id, createdAt } = await commentOn(post, reader, '고마워요');

  expect(await commentsOn(post, author)).toEqual([
    {
      id,
      postId: post.id,
      body: '고마워요',
      nickname: reader.nickname,
      isMine: false,
      isByPostAuthor: false,
      isEdited: false,
      hidden: false,
      hiddenReason: null,
      createdAt,
    },
  ]);
});

test("a comment by the post's author is marked so", async () => {
  const { author, reader, post } = await writtenPost(market);

  await commentOn(post, author);

  expect(await commentsOn(post, reader)).toMatchObject([{ isByPostAuthor: true }]);
});

test('a comment sent twice with its key counts once', async () => {
  const { reader, post } = await writtenPost(market);
  const input = { id: post.id, body: { body: '고마워요' }, idempotencyKey: 'once' };

  await Promise.all([reader.call(commentsApi.write, input), reader.call(commentsApi.write, input)]);

  expect(await feedOf(reader)).toMatchObject([{ commentCount: 1 }]);
});

test("the post's author is told of other people's comments only", async () => {
  const { author, reader, post } = await writtenPost(market);

  await commentOn(post, reader);
  await commentOn(post, author);

  expect(await noticesOf(author)).toMatchObject([
    { kind: 'post_commented', link: { to: 'post', id: post.id } },
  ]);
});

test('a blank comment is refused', async () => {
  const { reader, post } = await writtenPost(market);

  const { fields } = await refusalOf(commentOn(post, reader, ' \n'));

  expect(fields.body.code).toBe('required');
});

test('an edited comment is marked so', async () => {
  const { author, reader, post } = await writtenPost(market);
  const { id } = await commentOn(post, reader);

  await reader.call(commentsApi.edit, { id, body: { body: '고쳤어요' } });

  expect(await commentsOn(post, author)).toMatchObject([{ body: '고쳤어요', isEdited: true }]);
});

test('a deleted comment is gone', async () => {
  const { author, reader, post } = await writtenPost(market);
  const { id } = await commentOn(post, reader);

  await reader.call(commentsApi.delete, { id });

  expect(await commentsOn(post, author)).toEqual([]);
});

test.each(['edit', 'delete'])('only its author can %s a comment', async (action) => {
  const { author, reader, post } = await writtenPost(market);
  const { id } = await commentOn(post, reader);

  const refusal = await refusalOf(author.call(commentsApi[action], { id, body: { body: '네' } }));

  expect(refusal.code).toBe('not_author');
});
