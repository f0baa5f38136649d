import { blocksApi } from '@naranhi/domain/community/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { sellRequest } from '@naranhi/domain/test/builders';
import {
  block,
  commentOn,
  commentsOn,
  feedOf,
  targetOf,
  writtenPost,
} from '@naranhi/domain/test/community/steps';
import { noticesOf } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

const blocksOf = async (blocker) => (await blocker.call(blocksApi.list)).items;

async function blockedAuthor() {
  const scene = await writtenPost(market);
  await block(scene.reader, scene.target);
  return scene;
}

async function blockedCommenter() {
  const scene = await writtenPost(market);
  await block(scene.author, targetOf('comment', await commentOn(scene.post, scene.reader)));
  return scene;
}

test("blocking an author takes their posts out of the blocker's feed", async () => {
  const { reader } = await blockedAuthor();

  expect(await feedOf(reader)).toEqual([]);
});

test("a blocked author's posts stay in everyone else's feed", async () => {
  await blockedAuthor();

  expect(await feedOf(await market.person('consumer'))).toHaveLength(1);
});

test("a blocked author's comments are not listed", async () => {
  const { author, post } = await blockedCommenter();

  expect(await commentsOn(post, author)).toEqual([]);
});

test("a blocked author's comments are not counted", async () => {
  const { author } = await blockedCommenter();

  expect(await feedOf(author)).toMatchObject([{ commentCount: 0 }]);
});

test("the blocker is not told of a blocked author's comments", async () => {
  const { author, reader, post } = await blockedCommenter();
  const before = await noticesOf(author);

  await commentOn(post, reader);

  expect(await noticesOf(author)).toEqual(before);
});

test("a blocked author's requests can still be browsed", async () => {
  const { author, reader } = await blockedAuthor();

  await author.call(requestsApi.post, { body: sellRequest() });

  expect((await reader.call(requestsApi.browse)).items).toHaveLength(1);
});

test("a block is listed by nickname, under an id that is not the author's", async () => {
  const { author, reader } = await blockedAuthor();

  expect(await blocksOf(reader)).toEqual([
    {
      id: expect.not.stringMatching(author.id),
      nickname: author.nickname,
      createdAt: expect.any(String),
    },
  ]);
});

test("unblocking brings the author's posts back", async () => {
  const { reader } = await blockedAuthor();
  const [{ id }] = await blocksOf(reader);

  await reader.call(blocksApi.unblock, { id });

  expect(await feedOf(reader)).toHaveLength(1);
});

test('nobody else can lift a block', async () => {
  const { author, reader } = await blockedAuthor();
  const [{ id }] = await blocksOf(reader);

  await author.call(blocksApi.unblock, { id });

  expect(await blocksOf(reader)).toHaveLength(1);
});

test('nobody can block themselves', async () => {
  const { author, target } = await writtenPost(market);

  expect(await refusalOf(block(author, target))).toMatchObject({ code: 'cannot_block_self' });
});
