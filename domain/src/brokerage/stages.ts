import { z } from 'zod';

import type { Method } from '../requests/apartment';

/** The way that a case goes when nothing stops it. */
export const STEPS = ['visit', 'contract', 'registration', 'done'] as const;
export type Step = (typeof STEPS)[number];

export const stage = z.enum([...STEPS, 'cancelled']);
export type Stage = z.output<typeof stage>;

export const LIVE_STAGES: readonly Stage[] = ['visit', 'contract', 'registration'];
/** The live stages in which a signed contract binds the parties. */
export const SIGNED_STAGES: readonly Stage[] = ['contract', 'registration'];

export function isLive(at: Stage): boolean {
  return LIVE_STAGES.includes(at);
}

export function stepAfter(at: Stage): Step | undefined {
  return at === 'cancelled' ? undefined : STEPS[STEPS.indexOf(at) + 1];
}

export function stepBefore(at: Stage): Step | undefined {
  return at === 'cancelled' ? undefined : STEPS[STEPS.indexOf(at) - 1];
}

/** No ownership changes on a lease, so its third stage is shown as the move-in. */
export function shownStage<At extends Stage>(at: At, method: Method): At | 'move_in' {
  return at === 'registration' && method !== 'sale' ? 'move_in' : at;
}
