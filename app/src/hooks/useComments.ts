import type { Comment } from '@naranhi/domain/community/post';

import { MINE } from '../api/cache';
import { editComment, fetchComments, writeComment } from '../services/community.service';
import { useChange } from './useChange';
import { type Pages, usePages } from './usePages';

/** Newest first. */
export function useComments(postId: string): Pages<Comment> {
  return usePages([MINE, 'comments', postId], (cursor) => fetchComments(postId, cursor));
}

export function useWriteComment(): typeof writeComment {
  return useChange(writeComment);
}

export function useEditComment(): typeof editComment {
  return useChange(editComment);
}
