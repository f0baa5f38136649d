import { Refusal } from '@naranhi/domain/api/refusal';
import type { WritingTarget } from '@naranhi/domain/community/post';
import { canRead } from '@naranhi/domain/community/rules';

import type { User } from '../accounts/users.repository';
import type { Work } from '../work';
import type { SeenComment } from './comments.repository';
import { writingView } from './community.views';
import type { SeenPost } from './posts.repository';
import type { SeenWriting } from './writing';

export function readableBy<Seen extends SeenWriting>(viewer: User, seen: Seen | undefined): Seen {
  if (seen && canRead(viewer.role, { ...seen, ...writingView(seen, viewer) })) return seen;
  throw new Refusal('not_found');
}

export function writtenBy<Seen extends SeenWriting>(author: User, seen: Seen | undefined): Seen {
  const writing = readableBy(author, seen);
  if (writing.authorId !== author.id) throw new Refusal('not_author');
  return writing;
}

/** A post, or a comment with the post that it is on. */
export type LockedWriting =
  | { targetType: 'post'; writing: SeenPost; post: SeenPost }
  | { targetType: 'comment'; writing: SeenComment; post: SeenPost };

/** Refuses what the viewer cannot read. A comment is out of reach whenever its post is. */
export async function lockWriting(
  { posts, comments }: Work,
  viewer: User,
  { targetType, targetId }: WritingTarget,
): Promise<LockedWriting> {
  if (targetType === 'post') {
    const post = readableBy(viewer, await posts.lock(targetId, viewer.id));
    return { targetType, writing: post, post };
  }
  const comment = readableBy(viewer, await comments.lock(targetId, viewer.id));
  const post = readableBy(viewer, await posts.find(comment.postId, viewer.id));
  return { targetType, writing: comment, post };
}
