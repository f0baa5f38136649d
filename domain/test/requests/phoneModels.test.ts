import { expect, test } from 'vitest';

import { suggestModels } from '../../src/requests/phoneModels';

test('six models are suggested before anything is typed', () => {
  expect(suggestModels('')).toHaveLength(6);
});

test.each([
  's26 ultra',
  'ULTRA',
  '갤럭시 울트라',
  's26울트라',
  '갤s26울트라',
  '울트라'.normalize('NFD'),
])('"%s" suggests the Galaxy S26 Ultra', (typed) => {
  expect(suggestModels(typed)).toEqual(['Galaxy S26 Ultra']);
});

test('a model that is not on the list gets no suggestion', () => {
  expect(suggestModels('Pixel 10')).toEqual([]);
});
