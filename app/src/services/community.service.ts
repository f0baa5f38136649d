import type { Page } from '@naranhi/domain/api/page';
import {
  type Block,
  blocksApi,
  commentsApi,
  type FeedQuery,
  postsApi,
} from '@naranhi/domain/community/api';
import type { Comment, Post, PostInput, WritingTarget } from '@naranhi/domain/community/post';

import { call } from '../api/client';

export function fetchFeed(query: Partial<FeedQuery>): Promise<Page<Post>> {
  return call(postsApi.feed, { query });
}

export function fetchMyPosts(cursor?: string): Promise<Page<Post>> {
  return call(postsApi.mine, { query: { cursor } });
}

export function fetchPost(id: string): Promise<Post> {
  return call(postsApi.read, { id });
}

export function writePost(body: PostInput, idempotencyKey: string): Promise<Post> {
  return call(postsApi.write, { body, idempotencyKey });
}

export function editPost(id: string, body: PostInput): Promise<Post> {
  return call(postsApi.edit, { id, body });
}

export function likePost(id: string, isLiked: boolean): Promise<Post> {
  return call(postsApi.like, { id, body: { isLiked } });
}

export function fetchComments(postId: string, cursor?: string): Promise<Page<Comment>> {
  return call(commentsApi.list, { id: postId, query: { cursor } });
}

export function writeComment(
  postId: string,
  body: string,
  idempotencyKey: string,
): Promise<Comment> {
  return call(commentsApi.write, { id: postId, body: { body }, idempotencyKey });
}

export function editComment(id: string, body: string): Promise<Comment> {
  return call(commentsApi.edit, { id, body: { body } });
}

export function deleteWriting({ targetType, targetId: id }: WritingTarget): Promise<void> {
  return call(targetType === 'post' ? postsApi.delete : commentsApi.delete, { id });
}

export function fetchBlocks(cursor?: string): Promise<Page<Block>> {
  return call(blocksApi.list, { query: { cursor } });
}

export function blockAuthorOf(target: WritingTarget): Promise<void> {
  return call(blocksApi.block, { body: target });
}

export function unblock(blockId: string): Promise<void> {
  return call(blocksApi.unblock, { id: blockId });
}
