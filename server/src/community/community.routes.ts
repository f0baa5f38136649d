import { blocksApi, commentsApi, postsApi } from '@naranhi/domain/community/api';

import { type Route, route } from '../http/route';
import { ACCOUNT_LIMITS } from '../rateLimits/accountLimits';
import { countCall } from '../rateLimits/rateLimits.actions';
import { blockAuthorOf, listBlocks } from './blocks.actions';
import { deleteComment, editComment, listComments, writeComment } from './comments.actions';
import { deletePost, editPost, likePost, writePost } from './posting.actions';
import { listFeed, listMyPosts, readPost } from './reading.actions';

export const communityRoutes: Route[] = [
  route(postsApi.feed, ({ database }, { user, query }) => listFeed(database, user, query)),
  route(postsApi.mine, ({ database }, { user, query }) => listMyPosts(database, user, query)),
  route(postsApi.write, async (deps, { user, body, attempt }) => {
    await countCall(deps, ACCOUNT_LIMITS.posts, user.id);
    return writePost(deps, user, body, attempt);
  }),
  route(postsApi.read, ({ database }, { user, id }) => readPost(database, user, id)),
  route(postsApi.edit, (deps, { user, id, body }) => editPost(deps, user, id, body)),
  route(postsApi.delete, (deps, { user, id }) => deletePost(deps, user, id)),
  route(postsApi.like, (deps, { user, id, body }) => likePost(deps, user, id, body.isLiked)),

  route(commentsApi.list, (deps, { user, id, query }) => listComments(deps, user, id, query)),
  route(commentsApi.write, async (deps, { user, id, body, attempt }) => {
    await countCall(deps, ACCOUNT_LIMITS.comments, user.id);
    return writeComment(deps, user, { postId: id, ...body }, attempt);
  }),
  route(commentsApi.edit, (deps, { user, id, body }) => editComment(deps, user, id, body.body)),
  route(commentsApi.delete, (deps, { user, id }) => deleteComment(deps, user, id)),

  route(blocksApi.list, (deps, { user, query }) => listBlocks(deps, user, query)),
  route(blocksApi.block, (deps, { user, body }) => blockAuthorOf(deps, user, body)),
  route(blocksApi.unblock, ({ database }, { user, id }) => database.blocks.remove(id, user.id)),
];
