import { z } from 'zod';

import { Refusal } from '../api/refusal';
import type { Instant } from '../common/time';
import type { Settings } from '../settings/settings';
import { requestsToEnd } from './slots';

export const TIERS = ['free', 'plus'] as const;
export type Tier = (typeof TIERS)[number];

export const allowance = z.object({
  /** Null for no cap. */
  openRequestLimit: z.int().nullable(),
  autoRepost: z.boolean(),
});
export type Allowance = z.output<typeof allowance>;

/** What each tier allows. Comparing, brokerage and safety are the same for all. */
export function allowances(settings: Settings): Record<Tier, Allowance> {
  return {
    free: { openRequestLimit: settings.freeOpenRequestLimit, autoRepost: false },
    plus: { openRequestLimit: null, autoRepost: true },
  };
}

/** The tier is never stored, so Plus ends on time whether or not a job has run. */
export function tierAt(plusUntil: Instant | null, now: Instant): Tier {
  return plusUntil !== null && now < plusUntil ? 'plus' : 'free';
}

export function refusalToTakeSlot(allowance: Allowance, slotsInUse: number): Refusal | null {
  const isFull = requestsToEnd({ used: slotsInUse, limit: allowance.openRequestLimit }) > 0;
  return isFull ? new Refusal('request_limit') : null;
}

export function refusalToAutoRepost(allowance: Allowance): Refusal | null {
  return allowance.autoRepost ? null : new Refusal('auto_repost_needs_plus');
}
