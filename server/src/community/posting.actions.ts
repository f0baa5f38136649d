import { enforce, Refusal } from '@naranhi/domain/api/refusal';
import type { Post, PostInput } from '@naranhi/domain/community/post';
import { canBeReviewed, refusalToRespond } from '@naranhi/domain/community/rules';

import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import { type Attempt, createOnce } from '../attempts/attempts.actions';
import type { Core, Dependencies } from '../dependencies';
import { ACCOUNT_LIMITS } from '../rateLimits/accountLimits';
import { countCall } from '../rateLimits/rateLimits.actions';
import { transact, type Work } from '../work';
import { readableBy, writtenBy } from './access';
import { postView } from './community.views';
import { dropPhotos, replacePhotos } from './photos.actions';
import type { PostRecord } from './posts.repository';
import { readPost } from './reading.actions';
import { NOT_HIDDEN } from './writing';

export async function writePost(
  deps: Dependencies,
  caller: User,
  input: PostInput,
  attempt?: Attempt,
): Promise<Post> {
  await countCall(deps, ACCOUNT_LIMITS.posts, caller.id);
  return transact(deps, async (work) => {
    const author = await lockActor(work, caller);
    const id = await createOnce(work, attempt, async (id) => {
      const post: PostRecord = {
        id,
        authorId: author.id,
        isEdited: false,
        createdAt: work.now,
        ...NOT_HIDDEN,
        ...input,
      };
      await checkReviewedDeal(work, post);
      await replacePhotos(work, post, []);
      await work.posts.add(post);
    });
    return readPost(work, author, id);
  });
}

/** A hidden post stays hidden, however it is changed. */
export function editPost(core: Core, caller: User, id: string, input: PostInput): Promise<Post> {
  return transact(core, async (work) => {
    const author = await lockActor(work, caller);
    const before = writtenBy(author, await work.posts.lock(id, author.id));
    const post = { ...before, ...input, isEdited: true };
    await checkReviewedDeal(work, post, before);
    await replacePhotos(work, post, before.photoUrls);
    await work.posts.save(post);
    return postView(post, author);
  });
}

/** The author must be locked, so that two posts cannot both claim one deal. */
async function checkReviewedDeal(work: Work, post: PostRecord, before?: PostRecord): Promise<void> {
  const { authorId, dealId, topic } = post;
  if (dealId === null) return;

  const deal = await work.deals.find(dealId);
  const isParty = deal !== undefined && [deal.ownerId, deal.offererId].includes(authorId);
  if (!isParty || !canBeReviewed({ status: deal.status, request: deal.requestTerms }, topic)) {
    throw Refusal.ofField('dealId', 'deal_not_reviewable');
  }
  if (dealId !== before?.dealId && (await work.posts.hasReview(authorId, dealId))) {
    throw Refusal.ofField('dealId', 'deal_already_reviewed');
  }
}

export function deletePost(core: Core, author: User, id: string): Promise<void> {
  return transact(core, async (work) => {
    const post = writtenBy(author, await work.posts.lock(id, author.id));
    await work.posts.remove(id);
    await dropPhotos(work, post.photoUrls);
  });
}

export function likePost(core: Core, caller: User, id: string, isLiked: boolean): Promise<Post> {
  return transact(core, async (work) => {
    const reader = await lockActor(work, caller);
    const post = readableBy(reader, await work.posts.lock(id, reader.id));
    enforce(refusalToRespond(postView(post, reader)));
    if (isLiked) await work.likes.add(id, reader.id);
    else await work.likes.remove(id, reader.id);
    return readPost(work, reader, id);
  });
}
