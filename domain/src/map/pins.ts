import { z } from 'zod';

import { id } from '../api/endpoint';
import { groupDigits, won } from '../common/money';
import { METHODS } from '../requests/apartment';

const point = z.object({ lat: z.number(), lng: z.number() });

/** One request. A seeker's pin stands at the centre of the search, with the most they will pay. */
const pin = point.extend({
  id,
  category: z.enum(['apt_sell', 'apt_find']),
  method: z.enum(METHODS),
  priceKrw: won,
  monthlyRentKrw: won.optional(),
});
export type Pin = z.output<typeof pin>;

/** Requests too close together for a pin each. */
const cluster = point.extend({
  count: z.int(),
  /** Counting stopped early, so `count` is only the least that there are. */
  hasMore: z.boolean(),
  bounds: z.object({ south: z.number(), north: z.number(), west: z.number(), east: z.number() }),
});
export type Cluster = z.output<typeof cluster>;

export const pins = z.object({ pins: z.array(pin), clusters: z.array(cluster) });
export type Pins = z.output<typeof pins>;

/** `12`, or `99+` where counting stopped early. */
export function formatCount({ count, hasMore }: Pick<Cluster, 'count' | 'hasMore'>): string {
  return groupDigits(count) + (hasMore ? '+' : '');
}
