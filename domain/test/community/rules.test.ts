import fc from 'fast-check';
import { expect, test } from 'vitest';

import { canBeReviewed, canRead, withLike } from '../../src/community/rules';
import { searchTextOf, searchWordsOf } from '../../src/community/search';

test.each([
  ['consumer', {}, true],
  ['consumer', { hidden: true }, false],
  ['consumer', { isBlocked: true }, false],
  ['consumer', { hidden: true, isMine: true }, true],
  ['staff', { hidden: true }, false],
  ['moderator', { hidden: true }, true],
])('whether a %s can read writing that is %o is %s', (role, state, expected) => {
  expect(canRead(role, { isMine: false, hidden: false, isBlocked: false, ...state })).toBe(
    expected,
  );
});

test.each([
  ['completed', 'apt_find', 'apartment', true],
  ['completed', 'phone', 'phone', true],
  ['completed', 'phone', 'apartment', false],
  ['completed', 'moving', 'apartment', false],
  ['active', 'phone', 'phone', false],
  ['cancelled', 'phone', 'phone', false],
])('whether a %s %s deal backs a review on %s is %s', (status, category, topic, expected) => {
  expect(canBeReviewed({ status, request: { category } }, topic)).toBe(expected);
});

test('however often one reader taps like, they count once at most', () => {
  fc.assert(
    fc.property(fc.nat(), fc.array(fc.boolean()), (others, taps) => {
      const likes = taps.reduce(withLike, { isLiked: false, likeCount: others });

      expect(likes.likeCount).toBe(likes.isLiked ? others + 1 : others);
    }),
  );
});

test('a post is found by any stretch of its body', () => {
  const body = fc.stringMatching(/^[가-힣A-Za-z0-9 \n]+$/);
  fc.assert(
    fc.property(body, body, body, (before, stretch, after) => {
      const text = searchTextOf({ title: '제목', body: before + stretch + after });

      for (const word of searchWordsOf(stretch)) expect(text).toContain(word);
    }),
  );
});
