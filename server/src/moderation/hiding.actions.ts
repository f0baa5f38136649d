import type { NoticeKind } from '@naranhi/domain/notifications/notification';

import type { LockedWriting } from '../community/access';
import { showOrHidePhotos } from '../community/photos.actions';
import { type Hiding, NOT_HIDDEN } from '../community/writing';
import type { Work } from '../work';

export function hideForReview(work: Work, locked: LockedWriting, reason: string): Promise<void> {
  const hiding = { hiddenAt: work.now, hiddenReason: reason };
  return setHiding(work, locked, hiding, `${locked.targetType}_under_review`);
}

export function hide(work: Work, locked: LockedWriting, reason: string): Promise<void> {
  const hiding = { hiddenAt: work.now, hiddenReason: reason };
  return setHiding(work, locked, hiding, `${locked.targetType}_hidden`);
}

export async function restoreIfHidden(work: Work, locked: LockedWriting): Promise<void> {
  if (locked.writing.hiddenAt === null) return;
  await setHiding(work, locked, NOT_HIDDEN, `${locked.targetType}_restored`);
}

async function setHiding(
  work: Work,
  { targetType, writing, post }: LockedWriting,
  hiding: Hiding,
  notice: NoticeKind,
): Promise<void> {
  if (targetType === 'comment') {
    await work.comments.save({ ...writing, ...hiding });
  } else {
    await work.posts.save({ ...post, ...hiding });
    await showOrHidePhotos(work, { ...post, ...hiding });
  }

  const isAuthorDeleted = writing.nickname === null;
  if (isAuthorDeleted) return;
  work.notify(writing.authorId, {
    kind: notice,
    link: { to: 'post', id: post.id },
    values: { title: post.title, ...(hiding.hiddenReason && { reason: hiding.hiddenReason }) },
  });
}
