import { z } from 'zod';

import { id } from '../api/endpoint';
import { refuseWhen } from '../api/validation';
import { text } from '../common/text';
import { instant } from '../common/time';

export const TOPICS = ['apartment', 'phone'] as const;
export type Topic = (typeof TOPICS)[number];
export const POST_KINDS = ['review', 'info'] as const;
export type PostKind = (typeof POST_KINDS)[number];

export const MAX_TITLE_LENGTH = 100;
export const MAX_POST_LENGTH = 5000;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_PHOTOS = 5;

/** What posts and comments have in common. The author is known only by nickname. */
const writing = z.object({
  id,
  body: z.string(),
  /** Null once the author's account is deleted. */
  nickname: z.string().nullable(),
  isMine: z.boolean(),
  isEdited: z.boolean(),
  hidden: z.boolean(),
  hiddenReason: z.string().nullable(),
  createdAt: instant,
});
export type Writing = z.output<typeof writing>;

export const writingTarget = z.object({ targetType: z.enum(['post', 'comment']), targetId: id });
export type WritingTarget = z.output<typeof writingTarget>;

export const postInput = z
  .object({
    topic: z.enum(TOPICS),
    kind: z.enum(POST_KINDS),
    title: text(MAX_TITLE_LENGTH).min(1),
    body: text(MAX_POST_LENGTH).min(1),
    /** Each is a `url` that `POST /uploads` gave. */
    photoUrls: z
      .array(text(200))
      .max(MAX_PHOTOS)
      .refine((urls) => new Set(urls).size === urls.length)
      .default([]),
    /** The completed deal that a review is about. */
    dealId: id.nullable().default(null),
  })
  .check(
    refuseWhen(
      ({ kind, dealId }) => kind === 'info' && Boolean(dealId),
      'dealId',
      'not_applicable',
    ),
  );
export type PostInput = z.output<typeof postInput>;

export const post = writing.extend({
  topic: z.enum(TOPICS),
  kind: z.enum(POST_KINDS),
  title: z.string(),
  photoUrls: z.array(z.string()),
  isDealReview: z.boolean(),
  /** Only its author is told which deal, or the other party could tell who wrote it. */
  dealId: id.nullable(),
  likeCount: z.int(),
  isLiked: z.boolean(),
  commentCount: z.int(),
});
export type Post = z.output<typeof post>;

export const commentInput = z.object({ body: text(MAX_COMMENT_LENGTH).min(1) });

export const comment = writing.extend({ postId: id, isByPostAuthor: z.boolean() });
export type Comment = z.output<typeof comment>;
