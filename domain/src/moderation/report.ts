import { z } from 'zod';

import { ROLES } from '../accounts/roles';
import { id } from '../api/endpoint';
import { reasonInput } from '../common/text';
import { instant } from '../common/time';
import type { WritingTarget } from '../community/post';
import { pricedTerms } from '../offers/offer';
import { requestTerms } from '../requests/request';

export const target = z.object({
  targetType: z.enum(['post', 'comment', 'offer', 'request']),
  targetId: id,
});
export type Target = z.output<typeof target>;

export function isWriting(it: Target): it is WritingTarget {
  return it.targetType === 'post' || it.targetType === 'comment';
}

export const targetWithReason = target.extend(reasonInput.shape);
export type TargetWithReason = z.output<typeof targetWithReason>;

/** Only its reporter is ever shown one. */
export const report = targetWithReason.extend({
  id,
  reporterId: id,
  status: z.enum(['open', 'resolved']),
  createdAt: instant,
});
export type Report = z.output<typeof report>;

const writingContent = z.object({
  targetType: z.enum(['post', 'comment']),
  postId: id,
  /** For a comment, the title of its post. */
  title: z.string(),
  body: z.string(),
  photoUrls: z.array(z.string()),
  hiddenReason: z.string().nullable(),
});

const marketContent = z.object({
  targetType: z.enum(['offer', 'request']),
  request: requestTerms,
  offer: pricedTerms.nullable(),
  /** Whether there is still anything to withdraw or close. */
  isLive: z.boolean(),
});

const content = z.discriminatedUnion('targetType', [writingContent, marketContent]);
export type Content = z.output<typeof content>;

const author = z.object({
  nickname: z.string(),
  role: z.enum(ROLES),
  isVerified: z.boolean(),
  isSuspended: z.boolean(),
});
export type Author = z.output<typeof author>;

/** A target as moderators see it, with its open reports. Its id is the target's. */
export const queueItem = z.object({
  id,
  content,
  /** Null once the account is deleted. */
  author: author.nullable(),
  reportCount: z.int(),
  /** The commonest first. */
  reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
  /** When it was first reported or, in the list of hidden things, hidden. */
  createdAt: instant,
});
export type QueueItem = z.output<typeof queueItem>;

/** Its id is the suspension's own, not the account's. */
export const suspension = z.object({
  id,
  nickname: z.string(),
  role: z.enum(ROLES),
  reason: z.string(),
  createdAt: instant,
});
export type Suspension = z.output<typeof suspension>;
