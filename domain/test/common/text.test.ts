import { expect, test } from 'vitest';

import { checkInput } from '../../src/api/validation';
import { text } from '../../src/common/text';

test.each(['a\0b', 'a\uD83Db'])('text that PostgreSQL cannot store is refused: %j', (typed) => {
  expect(checkInput(text(10), typed)[''].code).toBe('unreadable_text');
});

test('decomposed Hangul is composed, and emoji are kept', () => {
  expect(text(10).parse(` ${'강남'.normalize('NFD')} 🏠 `)).toBe('강남 🏠');
});
