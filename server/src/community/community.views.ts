import type { Comment, Post, Writing } from '@naranhi/domain/community/post';

import type { User } from '../accounts/users.repository';
import type { SeenComment } from './comments.repository';
import type { PostRecord, SeenPost } from './posts.repository';
import type { SeenWriting } from './writing';

/** A deal partner knows the author's id and name, so neither is ever shown beside the nickname. */
export function writingView(writing: SeenWriting, viewer: User): Writing {
  return {
    id: writing.id,
    body: writing.body,
    nickname: writing.nickname,
    isMine: writing.authorId === viewer.id,
    isEdited: writing.isEdited,
    hidden: writing.hiddenAt !== null,
    hiddenReason: writing.hiddenReason,
    createdAt: writing.createdAt,
  };
}

export function postView(post: SeenPost, viewer: User): Post {
  const writing = writingView(post, viewer);
  return {
    topic: post.topic,
    kind: post.kind,
    title: post.title,
    photoUrls: post.photoUrls,
    isDealReview: post.dealId !== null,
    dealId: writing.isMine ? post.dealId : null,
    likeCount: post.likeCount,
    isLiked: post.isLiked,
    commentCount: post.commentCount,
    ...writing,
  };
}

export function commentView(comment: SeenComment, post: PostRecord, viewer: User): Comment {
  return {
    postId: post.id,
    isByPostAuthor: comment.authorId === post.authorId,
    ...writingView(comment, viewer),
  };
}
