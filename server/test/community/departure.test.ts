import { blocksApi } from '@naranhi/domain/community/api';
import { moderationApi } from '@naranhi/domain/moderation/api';
import {
  block,
  commentOn,
  commentsOn,
  feedOf,
  like,
  report,
  writtenPost,
} from '@naranhi/domain/test/community/steps';
import { deleteAccount } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

test("a deleted account's posts stay, with no nickname", async () => {
  const { author, reader } = await writtenPost(market);

  await deleteAccount(author);

  expect(await feedOf(reader)).toMatchObject([{ nickname: null }]);
});

test("a deleted account's comments stay, with no nickname", async () => {
  const { author, reader, post } = await writtenPost(market);
  await commentOn(post, reader);

  await deleteAccount(reader);

  expect(await commentsOn(post, author)).toMatchObject([{ nickname: null }]);
});

test("a deleted account's likes go", async () => {
  const { author, reader, post } = await writtenPost(market);
  await like(post, reader);

  await deleteAccount(reader);

  expect(await feedOf(author)).toMatchObject([{ likeCount: 0 }]);
});

test("a deleted account leaves other people's lists of blocks", async () => {
  const { author, reader, target } = await writtenPost(market);
  await block(reader, target);

  await deleteAccount(author);

  expect((await reader.call(blocksApi.list)).items).toEqual([]);
});

test('a deleted account cannot be blocked, which would show which posts were its own', async () => {
  const { author, reader, target } = await writtenPost(market);
  await deleteAccount(author);

  expect(await refusalOf(block(reader, target))).toMatchObject({ code: 'author_deleted' });
});

test("a deleted account's reported post stays in the queue, with no author", async () => {
  const { author, reader, target } = await writtenPost(market);
  const moderator = await market.person('moderator');
  await report(reader, target);

  await deleteAccount(author);

  expect((await moderator.call(moderationApi.reported)).items).toMatchObject([{ author: null }]);
});
