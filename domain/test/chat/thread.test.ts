import fc from 'fast-check';
import { expect, test } from 'vitest';

import { completeUpTo, mergeMessages } from '../../src/chat/thread';

const threadOf = (seqs) => seqs.map((seq) => ({ seq }));

test('however messages arrive, the thread holds each once and in order', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([1, 1, 2, 3, 3, 4, 5], { minLength: 7 }), (arrivals) => {
      const thread = threadOf(arrivals).reduce((so, next) => mergeMessages(so, [next]), []);
      expect(thread).toEqual(threadOf([1, 2, 3, 4, 5]));
    }),
  );
});

test('a message that arrives again leaves the thread as it was', () => {
  const thread = [{ seq: 1, dealId: 'only the event names it' }];

  expect(mergeMessages(thread, threadOf([1]))).toEqual(thread);
});

test.each([
  [[], undefined],
  [[1, 2, 3], 3],
  [[51, 52], 52],
  [[1, 2, 5, 6], 2],
])('the thread %j is complete up to %s', (seqs, seq) => {
  expect(completeUpTo(threadOf(seqs))).toBe(seq);
});
