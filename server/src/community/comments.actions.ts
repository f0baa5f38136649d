import type { Page, PageQuery } from '@naranhi/domain/api/page';
import { enforce, found } from '@naranhi/domain/api/refusal';
import type { Comment } from '@naranhi/domain/community/post';
import { refusalToRespond } from '@naranhi/domain/community/rules';

import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import { type Attempt, createOnce } from '../attempts/attempts.actions';
import { readPage } from '../database/paging';
import type { Core, Dependencies } from '../dependencies';
import { ACCOUNT_LIMITS } from '../rateLimits/accountLimits';
import { countCall } from '../rateLimits/rateLimits.actions';
import { transact, type Work } from '../work';
import { readableBy, writtenBy } from './access';
import { commentView, postView } from './community.views';
import type { PostRecord } from './posts.repository';
import { NOT_HIDDEN } from './writing';

export async function listComments(
  { database }: Core,
  viewer: User,
  postId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  const post = readableBy(viewer, await database.posts.find(postId, viewer.id));
  return readPage(
    query,
    (slice) => database.comments.listOn(postId, viewer.id, slice),
    (comment) => commentView(comment, post, viewer),
  );
}

export async function writeComment(
  deps: Dependencies,
  caller: User,
  { postId, body }: { postId: string; body: string },
  attempt?: Attempt,
): Promise<Comment> {
  await countCall(deps, ACCOUNT_LIMITS.comments, caller.id);
  return transact(deps, async (work) => {
    const author = await lockActor(work, caller);
    const post = readableBy(author, await work.posts.lock(postId, author.id));
    const id = await createOnce(work, attempt, async (id) => {
      enforce(refusalToRespond(postView(post, author)));
      await work.comments.add({
        id,
        postId,
        authorId: author.id,
        body,
        isEdited: false,
        createdAt: work.now,
        ...NOT_HIDDEN,
      });
      await tellPostAuthor(work, post, id);
    });
    return commentView(found(await work.comments.find(id, author.id)), post, author);
  });
}

async function tellPostAuthor(work: Work, post: PostRecord, commentId: string): Promise<void> {
  const postAuthor = await work.users.find(post.authorId);
  const comment = found(await work.comments.find(commentId, post.authorId));
  if (!postAuthor || comment.authorId === postAuthor.id || comment.isBlocked) return;
  work.notify(postAuthor.id, {
    kind: 'post_commented',
    link: { to: 'post', id: post.id },
    values: { title: post.title },
  });
}

export function editComment(core: Core, author: User, id: string, body: string): Promise<Comment> {
  return transact(core, async ({ comments, posts }) => {
    const before = writtenBy(author, await comments.lock(id, author.id));
    const post = readableBy(author, await posts.find(before.postId, author.id));
    const comment = { ...before, body, isEdited: true };
    await comments.save(comment);
    return commentView(comment, post, author);
  });
}

export function deleteComment(core: Core, author: User, id: string): Promise<void> {
  return transact(core, async ({ comments }) => {
    const comment = writtenBy(author, await comments.lock(id, author.id));
    await comments.remove(comment.id);
  });
}
