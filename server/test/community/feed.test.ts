import { postsApi } from '@naranhi/domain/community/api';
import { aPost, feedOf, write, writtenPost } from '@naranhi/domain/test/community/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';

const POSTS = [
  { topic: 'apartment', kind: 'review', title: 'A', body: '잠실엘스 반전세를 구했어요' },
  { topic: 'apartment', kind: 'info', title: 'B', body: '전세 대출 금리 4% 넘는 집' },
  { topic: 'phone', kind: 'review', title: 'C', body: 'Galaxy S26 번호이동\n완전 세련돼요' },
];

async function authorOfPosts() {
  const author = await market.person('consumer');
  for (const post of POSTS) {
    await write(author, post);
  }
  return author;
}

const titlesOf = (posts) => posts.map(({ title }) => title).join('');

test.each([
  [{}, 'CBA'],
  [{ topic: 'apartment' }, 'BA'],
  [{ kind: 'review' }, 'CA'],
  [{ topic: 'apartment', kind: 'review' }, 'A'],
  [{ kind: 'info', search: '전세' }, 'B'],
])('the feed for %o is %s, newest first', async (filters, expected) => {
  expect(titlesOf(await feedOf(await authorOfPosts(), filters))).toBe(expected);
});

test.each([
  ['two syllables inside a longer word', '전세', 'BA'],
  ['a compound that the post splits', '전세대출', 'B'],
  ['a compound that the search splits', '잠실 엘스', 'A'],
  ['nothing for two syllables that only meet across a space', '출금', ''],
  ['one syllable', '집', 'B'],
  ['every word, in any order', '금리 전세', 'B'],
  ['Latin letters in any case or width', 'GALAXY ｓ２６', 'C'],
  ['decomposed Hangul', '엘스'.normalize('NFD'), 'A'],
  ['a per cent sign as itself', '%', 'B'],
  ['nothing for a backslash', '\\', ''],
  ['nothing for a word that no post has', '월세', ''],
  ['everything for a blank', '  ', 'CBA'],
])('search finds %s', async (_, search, expected) => {
  expect(titlesOf(await feedOf(await authorOfPosts(), { search }))).toBe(expected);
});

test('search finds a post by its edited title', async () => {
  const { author, reader, post } = await writtenPost(market);

  await author.call(postsApi.edit, { id: post.id, body: aPost({ title: '확정일자 받는 법' }) });

  expect(await feedOf(reader, { search: '확정일자' })).toHaveLength(1);
});

test.each([
  [undefined, ['C', 'B', 'A']],
  ['전세', ['B', 'A']],
])('paging through the search for %s gives each post once', async (search, expected) => {
  const reader = await authorOfPosts();

  const pages = [];
  let cursor;
  do {
    const page = await reader.call(postsApi.feed, { query: { search, cursor, limit: 1 } });
    pages.push(titlesOf(page.items));
    cursor = page.nextCursor;
  } while (cursor);

  expect(pages).toEqual(expected);
});
