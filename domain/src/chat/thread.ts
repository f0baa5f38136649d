import type { Message } from './message';

/**
 * Messages arrive twice and out of order, so a thread is always rebuilt by their numbers.
 * It keeps the copy that it has, so that a second arrival changes nothing.
 */
export function mergeMessages(thread: Message[], arrivals: Message[]): Message[] {
  const bySeq = new Map([...arrivals, ...thread].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** The number after which the thread may be missing something: its first gap, or else its end. */
export function completeUpTo(thread: Message[]): number | undefined {
  return thread.find(({ seq }, index) => thread[index + 1]?.seq !== seq + 1)?.seq;
}
