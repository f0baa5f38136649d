import { z } from 'zod';

import { id } from '../api/endpoint';
import { instant } from '../common/time';
import { plusTerm } from './plus';
import { slots } from './slots';
import { allowance, TIERS } from './tiers';

const standing = z.object({
  tier: z.enum(TIERS),
  /** Null unless the tier is Plus. */
  plusUntil: instant.nullable(),
});
export type Standing = z.output<typeof standing>;

/** Asks for Plus, or for more of it. */
export const plusRequest = z.object({
  id,
  /** Staff know the consumer only by this. */
  alias: z.string(),
  months: plusTerm,
  createdAt: instant,
});
export type PlusRequest = z.output<typeof plusRequest>;

export const queuedPlusRequest = plusRequest.extend({
  ...standing.shape,
  openRequestCount: z.int(),
  joinedAt: instant,
});
export type QueuedPlusRequest = z.output<typeof queuedPlusRequest>;

export const membership = standing.extend({
  slots,
  allowances: z.record(z.enum(TIERS), allowance),
  pendingRequest: plusRequest.nullable(),
});
export type Membership = z.output<typeof membership>;

const membershipChange = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('requested'), months: plusTerm }),
  z.object({ kind: z.enum(['granted', 'renewed']), months: plusTerm, plusUntil: instant }),
  z.object({ kind: z.literal('declined'), reason: z.string() }),
  z.object({ kind: z.literal('withdrawn') }),
  /** Plus is left by its member, revoked by an operator, or lapses at its end date. */
  z.object({ kind: z.enum(['left', 'revoked', 'lapsed']) }),
]);
export type MembershipChange = z.output<typeof membershipChange>;

export const historyEntry = membershipChange.and(z.object({ id, createdAt: instant }));
export type HistoryEntry = z.output<typeof historyEntry>;
