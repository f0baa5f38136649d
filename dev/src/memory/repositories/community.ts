import { mayBeSplit, searchTextOf } from '@naranhi/domain/community/search';
import type { BlocksRepository } from '@naranhi/server/community/blocks.repository';
import type {
  CommentsRepository,
  SeenComment,
} from '@naranhi/server/community/comments.repository';
import type { LikesRepository } from '@naranhi/server/community/likes.repository';
import type {
  PostFilter,
  PostRecord,
  PostsRepository,
  SeenPost,
} from '@naranhi/server/community/posts.repository';
import type { SeenWriting, WritingRecord } from '@naranhi/server/community/writing';
import type { Slice } from '@naranhi/server/database/paging';

import { removeComments, removePost } from '../cascades';
import { newestFirst, passes } from '../lists';
import type { Tables } from '../tables';

function seenWriting<Writing extends WritingRecord>(
  { users, blocks }: Tables,
  writing: Writing,
  viewerId: string,
): Writing & SeenWriting {
  return {
    ...writing,
    nickname: users.first({ id: writing.authorId })?.nickname ?? null,
    isBlocked: blocks.has({ blockerId: viewerId, blockedId: writing.authorId }),
  };
}

function isListedFor(viewerId: string, { hiddenAt, authorId, isBlocked }: SeenWriting): boolean {
  return (hiddenAt === null || authorId === viewerId) && !isBlocked;
}

function listedComments(tables: Tables, postId: string, viewerId: string): SeenComment[] {
  return tables.comments
    .all({ postId })
    .map((comment) => seenWriting(tables, comment, viewerId))
    .filter((comment) => isListedFor(viewerId, comment));
}

function seenPost(tables: Tables, post: PostRecord, viewerId: string): SeenPost {
  return {
    ...seenWriting(tables, post, viewerId),
    likeCount: tables.likes.count({ postId: post.id }),
    isLiked: tables.likes.has({ postId: post.id, userId: viewerId }),
    commentCount: listedComments(tables, post.id, viewerId).length,
  };
}

function holds(text: string, word: string): boolean {
  return (mayBeSplit(word) ? text.replaceAll(' ', '') : text).includes(word);
}

export function postsRepository(tables: Tables): PostsRepository {
  const { posts } = tables;

  async function find(id: string, viewerId: string): Promise<SeenPost | undefined> {
    const post = posts.first({ id });
    return post && seenPost(tables, post, viewerId);
  }

  async function search(words: string[], filter: PostFilter, slice: Slice): Promise<SeenPost[]> {
    const fitting = posts.all(
      (post) =>
        passes(filter.authorId, post.authorId) &&
        passes(filter.topic, post.topic) &&
        passes(filter.kind, post.kind) &&
        words.every((word) => holds(searchTextOf(post), word)),
    );
    const listed = fitting
      .map((post) => seenPost(tables, post, filter.viewerId))
      .filter((post) => isListedFor(filter.viewerId, post));
    return newestFirst(listed, slice);
  }

  return {
    add: async (post) => posts.add(post),

    find,

    hasReview: async (authorId, dealId) => posts.has({ authorId, dealId }),

    list: (filter, slice) => search([], filter, slice),

    search,

    lock: find,

    async save(post) {
      posts.update({ id: post.id }, post);
    },

    remove: async (id) => removePost(tables, id),
  };
}

export function commentsRepository(tables: Tables): CommentsRepository {
  const { comments } = tables;

  async function find(id: string, viewerId: string): Promise<SeenComment | undefined> {
    const comment = comments.first({ id });
    return comment && seenWriting(tables, comment, viewerId);
  }

  return {
    add: async (comment) => comments.add(comment),

    find,

    listOn: async (postId, viewerId, slice) =>
      newestFirst(listedComments(tables, postId, viewerId), slice),

    lock: find,

    async save(comment) {
      comments.update({ id: comment.id }, comment);
    },

    remove: async (id) => removeComments(tables, { id }),
  };
}

export function likesRepository({ likes }: Tables): LikesRepository {
  return {
    async add(postId, userId) {
      if (!likes.has({ postId, userId })) likes.add({ postId, userId });
    },

    async remove(postId, userId) {
      likes.remove({ postId, userId });
    },

    async removeAllBy(userId) {
      likes.remove({ userId });
    },
  };
}

export function blocksRepository({ blocks, users }: Tables): BlocksRepository {
  return {
    async add(block) {
      const { blockerId, blockedId } = block;
      if (!blocks.has({ blockerId, blockedId })) blocks.add(block);
    },

    async listBy(blockerId, slice) {
      const named = blocks.all({ blockerId }).flatMap(({ id, blockedId, createdAt }) => {
        const blocked = users.first({ id: blockedId });
        return blocked ? [{ id, nickname: blocked.nickname, createdAt }] : [];
      });
      return newestFirst(named, slice);
    },

    async remove(id, blockerId) {
      blocks.remove({ id, blockerId });
    },

    async removeAllOf(userId) {
      blocks.remove(({ blockerId, blockedId }) => blockerId === userId || blockedId === userId);
    },
  };
}
