import type { Instant } from '@naranhi/domain/common/time';
import type { Author, Content } from '@naranhi/domain/moderation/report';
import type { Position } from '@naranhi/server/database/paging';
import type {
  ModerationQueueRepository,
  QueueRecord,
} from '@naranhi/server/moderation/moderationQueue.repository';

import { byAge, countOf, newestFirst, oldestFirst } from '../lists';
import type { Tables } from '../tables';
import { isOpenAt } from './requests';

/** What a target holds, and who wrote it. */
interface Found {
  content: Content;
  authorId: string;
}

function reportedTargets({ reports }: Tables): Position[] {
  const oldest = new Map<string, Position>();
  for (const { targetId: id, createdAt } of byAge(reports.all({ status: 'open' }))) {
    if (!oldest.has(id)) oldest.set(id, { id, createdAt });
  }
  return [...oldest.values()];
}

function hiddenTargets({ posts, comments }: Tables): Position[] {
  const writings = [...posts.all(), ...comments.all()];
  return writings.flatMap(({ id, hiddenAt }) => (hiddenAt ? [{ id, createdAt: hiddenAt }] : []));
}

function postOrComment({ posts, comments }: Tables, id: string): Found | undefined {
  const comment = comments.first({ id });
  const post = posts.first({ id: comment?.postId ?? id });
  if (!post) return undefined;
  const { authorId, body, hiddenReason } = comment ?? post;
  return {
    authorId,
    content: {
      targetType: comment ? 'comment' : 'post',
      postId: post.id,
      title: post.title,
      body,
      photoUrls: comment ? [] : post.photoUrls,
      hiddenReason,
    },
  };
}

function requestOrOffer({ requests, offers }: Tables, id: string, now: Instant): Found {
  const offer = offers.first({ id });
  const request = requests.one({ id: offer?.requestId ?? id });
  return {
    authorId: offer?.offererId ?? request.ownerId,
    content: {
      targetType: offer ? 'offer' : 'request',
      request: request.terms,
      offer: offer?.terms ?? null,
      isLive: isOpenAt(request, now) && (!offer || offer.status === 'sent'),
    },
  };
}

function authorOf({ users }: Tables, id: string): Author | null {
  const user = users.first({ id });
  if (!user) return null;
  return {
    nickname: user.nickname,
    role: user.role,
    isVerified: user.verification === 'approved',
    isSuspended: user.suspendedAt !== null,
  };
}

function openReasonsOn({ reports }: Tables, targetId: string): string[] {
  return byAge(reports.all({ targetId, status: 'open' })).map(({ reason }) => reason);
}

function itemsOf(tables: Tables, targets: Position[], now: Instant): QueueRecord[] {
  return targets.map(({ id, createdAt }) => {
    const { content, authorId } = postOrComment(tables, id) ?? requestOrOffer(tables, id, now);
    const reasons = openReasonsOn(tables, id);
    return { id, createdAt, content, reasons, author: authorOf(tables, authorId) };
  });
}

export function moderationQueueRepository(tables: Tables): ModerationQueueRepository {
  return {
    listReported: async (now, slice) =>
      itemsOf(tables, oldestFirst(reportedTargets(tables), slice), now),

    listHidden: async (now, slice) =>
      itemsOf(tables, newestFirst(hiddenTargets(tables), slice), now),

    count: async () => ({
      reported: countOf(reportedTargets(tables)),
      hidden: countOf(hiddenTargets(tables)),
      suspended: countOf(tables.suspensions.all({ liftedAt: null })),
    }),
  };
}
