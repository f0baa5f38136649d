import { blocksApi, commentsApi, postsApi } from '@naranhi/domain/community/api';

import { type Route, route } from '../http/route';
import { blockAuthorOf, listBlocks, unblock } from './blocks.actions';
import { deleteComment, editComment, listComments, writeComment } from './comments.actions';
import { deletePost, editPost, likePost, writePost } from './posting.actions';
import { listFeed, listMyPosts, readPost } from './reading.actions';

export const communityRoutes: Route[] = [
  route(postsApi.feed, (deps, { user, query }) => listFeed(deps, user, query)),
  route(postsApi.mine, (deps, { user, query }) => listMyPosts(deps, user, query)),
  route(postsApi.write, (deps, { user, body, attempt }) => writePost(deps, user, body, attempt)),
  route(postsApi.read, ({ database }, { user, id }) => readPost(database, user, id)),
  route(postsApi.edit, (deps, { user, id, body }) => editPost(deps, user, id, body)),
  route(postsApi.delete, (deps, { user, id }) => deletePost(deps, user, id)),
  route(postsApi.like, (deps, { user, id, body }) => likePost(deps, user, id, body.isLiked)),

  route(commentsApi.list, (deps, { user, id, query }) => listComments(deps, user, id, query)),
  route(commentsApi.write, (deps, { user, id, body, attempt }) =>
    writeComment(deps, user, { postId: id, ...body }, attempt),
  ),
  route(commentsApi.edit, (deps, { user, id, body }) => editComment(deps, user, id, body.body)),
  route(commentsApi.delete, (deps, { user, id }) => deleteComment(deps, user, id)),

  route(blocksApi.list, (deps, { user, query }) => listBlocks(deps, user, query)),
  route(blocksApi.block, (deps, { user, body }) => blockAuthorOf(deps, user, body)),
  route(blocksApi.unblock, (deps, { user, id }) => unblock(deps, user, id)),
];
