import { z } from 'zod';

import { type Instant, instant } from '../common/time';

export const slots = z.object({
  /** Above the limit when Plus has ended or the limit was lowered, since nothing closes then. */
  used: z.int(),
  /** Null for no cap. */
  limit: z.int().nullable(),
  /** When expiry alone next makes room for a request. */
  nextFreeAt: instant.nullable(),
});
export type Slots = z.output<typeof slots>;

type SlotCount = Pick<Slots, 'used' | 'limit'>;

/** How many open requests must end before another can be posted. */
export function requestsToEnd({ used, limit }: SlotCount): number {
  return limit === null ? 0 : Math.max(0, used - limit + 1);
}

export function isOverLimit({ used, limit }: SlotCount): boolean {
  return limit !== null && used > limit;
}

/** `expiries` are those of the open requests, soonest first. */
export function slotsOf(limit: number | null, expiries: Instant[]): Slots {
  const used = expiries.length;
  if (limit === null) return { used, limit, nextFreeAt: null };

  // The requests beyond the limit make no room when they expire.
  const beyondLimit = Math.max(0, used - limit);
  return { used, limit, nextFreeAt: expiries[beyondLimit] ?? null };
}
