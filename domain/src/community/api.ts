import { z } from 'zod';

import { type Endpoints, id } from '../api/endpoint';
import { pageOf, pageQuery } from '../api/page';
import { text } from '../common/text';
import { instant } from '../common/time';
import { comment, commentInput, post, POST_KINDS, postInput, TOPICS, writingTarget } from './post';

export const MAX_SEARCH_LENGTH = 50;

const feedFilters = z
  .object({ topic: z.enum(TOPICS), kind: z.enum(POST_KINDS), search: text(MAX_SEARCH_LENGTH) })
  .partial();
export type FeedFilters = z.output<typeof feedFilters>;

const feedQuery = feedFilters.extend(pageQuery.shape);
export type FeedQuery = z.output<typeof feedQuery>;

export const postsApi = {
  feed: {
    method: 'get',
    path: '/posts',
    summary: 'List or search the posts, newest first',
    access: 'account',
    query: feedQuery,
    reply: pageOf(post),
  },
  mine: {
    method: 'get',
    path: '/me/posts',
    summary: 'List my posts, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(post),
  },
  write: {
    method: 'post',
    path: '/posts',
    summary: 'Write a post',
    access: 'account',
    creates: true,
    body: postInput,
    reply: post,
  },
  read: {
    method: 'get',
    path: '/posts/:id',
    summary: 'Read a post',
    access: 'account',
    reply: post,
  },
  edit: {
    method: 'put',
    path: '/posts/:id',
    summary: 'Change my post',
    access: 'account',
    body: postInput,
    reply: post,
  },
  delete: {
    method: 'delete',
    path: '/posts/:id',
    summary: 'Delete my post, with its photos and comments',
    access: 'account',
  },
  like: {
    method: 'put',
    path: '/posts/:id/like',
    summary: 'Say whether I like a post',
    access: 'account',
    body: z.object({ isLiked: z.boolean() }),
    reply: post,
  },
} as const satisfies Endpoints;

export const commentsApi = {
  list: {
    method: 'get',
    path: '/posts/:id/comments',
    summary: 'List the comments on a post, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(comment),
  },
  write: {
    method: 'post',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    access: 'account',
    creates: true,
    body: commentInput,
    reply: comment,
  },
  edit: {
    method: 'put',
    path: '/comments/:id',
    summary: 'Change my comment',
    access: 'account',
    body: commentInput,
    reply: comment,
  },
  delete: {
    method: 'delete',
    path: '/comments/:id',
    summary: 'Delete my comment',
    access: 'account',
  },
} as const satisfies Endpoints;

/** Its id is the block's own, not the author's. */
const block = z.object({ id, nickname: z.string(), createdAt: instant });
export type Block = z.output<typeof block>;

export const blocksApi = {
  list: {
    method: 'get',
    path: '/me/blocks',
    summary: 'List the authors whom I have blocked, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(block),
  },
  block: {
    method: 'post',
    path: '/me/blocks',
    summary: 'Block the author of a post or comment',
    access: 'account',
    body: writingTarget,
  },
  unblock: {
    method: 'delete',
    path: '/me/blocks/:id',
    summary: 'Lift a block of mine',
    access: 'account',
  },
} as const satisfies Endpoints;
