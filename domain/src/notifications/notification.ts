import { z } from 'zod';

import { id } from '../api/endpoint';
import { BROKERAGE_NOTICES } from '../brokerage/notices';
import { instant } from '../common/time';
import { COMMUNITY_NOTICES } from '../community/notices';
import { MEMBERSHIP_NOTICES } from '../membership/notices';
import { MODERATION_NOTICES } from '../moderation/notices';
import { CATEGORIES, isApartment, type RequestTerms } from '../requests/request';
import { VERIFICATION_NOTICES } from '../verification/notices';

export const MARKET_NOTICES = [
  'offer_received',
  'offer_withdrawn',
  'offer_selected',
  'offer_declined',
  'offer_lapsed',
  'request_expired',
  'request_reposted',
  'listing_matched',
  'deal_completed',
  'deal_cancelled',
] as const;

/** The request that a notice is about. Internet and moving have no name. */
const subject = z.object({ category: z.enum(CATEGORIES), name: z.string() });
export type Subject = z.output<typeof subject>;

export function subjectOf(terms: RequestTerms): Subject {
  if (isApartment(terms)) return { category: terms.category, name: terms.aptFields.complexName };
  const name = terms.category === 'phone' ? terms.phoneFields.model : '';
  return { category: terms.category, name };
}

/** Something that a user is told. The app words it from its kind and values. */
const notice = z.object({
  kind: z.enum([
    ...MARKET_NOTICES,
    ...VERIFICATION_NOTICES,
    ...BROKERAGE_NOTICES,
    ...MEMBERSHIP_NOTICES,
    ...COMMUNITY_NOTICES,
    ...MODERATION_NOTICES,
  ]),
  /** What a tap opens. */
  link: z.union([
    z.object({ to: z.enum(['request', 'listing', 'offer', 'deal', 'case', 'post']), id }),
    z.object({ to: z.enum(['membership', 'verification']) }),
  ]),
  subject: subject.optional(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type Notice = z.output<typeof notice>;
export type NoticeKind = Notice['kind'];
export type Link = Notice['link'];

export const notification = notice.extend({ id, isRead: z.boolean(), createdAt: instant });
export type Notification = z.output<typeof notification>;
