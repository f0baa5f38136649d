import type { Role } from '../accounts/roles';
import { Refusal } from '../api/refusal';
import type { DealStatus } from '../deals/deal';
import type { Category } from '../requests/request';
import type { Post, Topic } from './post';

/** To everyone but its author and moderators, what is hidden or blocked does not exist. */
export function canRead(
  role: Role,
  writing: { isMine: boolean; hidden: boolean; isBlocked: boolean },
): boolean {
  return writing.isMine || role === 'moderator' || !(writing.hidden || writing.isBlocked);
}

export function refusalToRespond(post: { hidden: boolean }): Refusal | null {
  return post.hidden ? new Refusal('post_is_hidden') : null;
}

export function refusalToBlock(writing: {
  isMine: boolean;
  nickname: string | null;
}): Refusal | null {
  if (writing.isMine) return new Refusal('cannot_block_self');
  return writing.nickname === null ? new Refusal('author_deleted') : null;
}

const CATEGORIES_OF: Record<Topic, Category[]> = {
  apartment: ['apt_sell', 'apt_find'],
  phone: ['phone'],
};

export function canBeReviewed(
  deal: { status: DealStatus; request: { category: Category } },
  topic: Topic,
): boolean {
  return deal.status === 'completed' && CATEGORIES_OF[topic].includes(deal.request.category);
}

export type Likes = Pick<Post, 'isLiked' | 'likeCount'>;

/** What a post's likes will be once the server has heard of the viewer's. */
export function withLike(likes: Likes, isLiked: boolean): Likes {
  if (likes.isLiked === isLiked) return likes;
  return { isLiked, likeCount: likes.likeCount + (isLiked ? 1 : -1) };
}
