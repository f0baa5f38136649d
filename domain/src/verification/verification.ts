import { z } from 'zod';

import { account, type Actor } from '../accounts/account';
import { id } from '../api/endpoint';
import { Refusal } from '../api/refusal';
import { text } from '../common/text';
import { instant } from '../common/time';

/** An agent's registration number has another form in each district, so it is plain text. */
export const business = z.object({
  businessName: text(60).min(1),
  registrationNumber: text(40).min(1),
});
export type Business = z.output<typeof business>;

export const applicationInput = business.extend({ uploadId: id });
export type ApplicationInput = z.output<typeof applicationInput>;

/** An application as its sender sees it: without the licence image. */
export const verification = z.object({
  id,
  businessName: z.string(),
  registrationNumber: z.string(),
  status: z.enum(['pending', 'approved', 'rejected', 'revoked']),
  /** Why it was rejected or revoked. */
  reason: z.string().nullable(),
  createdAt: instant,
  decidedAt: instant.nullable(),
});
export type Verification = z.output<typeof verification>;

/** An application as a moderator sees it. */
export const application = verification.extend({
  licenceImageUrl: z.string(),
  applicant: account.pick({ role: true, providerCategory: true, displayName: true }),
});
export type Application = z.output<typeof application>;

/** Where a professional stands. An account is `pending` both before and after it applies. */
export type Standing = 'licence_missing' | Verification['status'];

export function standingOf(
  { verification }: Pick<Actor, 'verification'>,
  latest: Pick<Verification, 'status'> | null | undefined,
): Standing {
  if (latest) return latest.status;
  return verification === 'approved' || verification === 'rejected'
    ? verification
    : 'licence_missing';
}

export function refusalToApply(standing: Standing): Refusal | null {
  if (standing === 'pending') return new Refusal('already_applied');
  if (standing === 'approved') return new Refusal('already_verified');
  return null;
}
