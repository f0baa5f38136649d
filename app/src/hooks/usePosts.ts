import type { FeedFilters } from '@naranhi/domain/community/api';
import type { Post } from '@naranhi/domain/community/post';
import { type Likes, withLike } from '@naranhi/domain/community/rules';
import { type QueryKey, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE, queryClient } from '../api/cache';
import { isRefusal } from '../api/failures';
import { findListed } from '../api/lists';
import { POST_LISTS, refreshPostLists, replaceListedPost } from '../api/postLists';
import { useWords } from '../i18n/words';
import {
  deleteWriting,
  editPost,
  fetchFeed,
  fetchMyPosts,
  fetchPost,
  likePost,
  writePost,
} from '../services/community.service';
import { showToast } from '../utils/toast';
import { useChange } from './useChange';
import { type Pages, usePages } from './usePages';
import { useServerEvent } from './useServerEvent';

/** Whatever reading a post finds out, the lists show too. */
function postQuery(id: string): { queryKey: QueryKey; queryFn(): Promise<Post>; staleTime: 0 } {
  return {
    queryKey: [MINE, 'post', id],
    staleTime: 0,
    async queryFn() {
      try {
        const post = await fetchPost(id);
        replaceListedPost(id, post);
        return post;
      } catch (failure) {
        if (isRefusal(failure, 'not_found')) replaceListedPost(id, null);
        throw failure;
      }
    },
  };
}

export function useFeed(filters: FeedFilters): Pages<Post> {
  useServerEvent('notification:new', ({ link }) => {
    if (link.to === 'post') void queryClient.prefetchQuery(postQuery(link.id));
  });
  return usePages([POST_LISTS, 'feed', filters], (cursor) => fetchFeed({ ...filters, cursor }));
}

export function useMyPosts(): Pages<Post> {
  return usePages([POST_LISTS, 'mine'], fetchMyPosts);
}

/** A post opened from a list shows at once, offline too. */
export function usePost(id: string): UseQueryResult<Post> {
  return useQuery({ ...postQuery(id), initialData: () => findListed<Post>([POST_LISTS], id) });
}

/** Shows a tap at once. Taps reach the server in order, and one that fails is taken back. */
export function useLike(post: Post): Likes & { toggle(): void } {
  const { explain } = useWords();
  const liking = useMutation({
    scope: { id: `like:${post.id}` },
    mutationFn: (isLiked: boolean) => likePost(post.id, isLiked),
    async onSuccess(liked) {
      const { queryKey } = postQuery(post.id);
      // Reads that set out before the like would undo it on arriving.
      await queryClient.cancelQueries({ queryKey });
      if (queryClient.isFetching({ queryKey: [POST_LISTS] })) refreshPostLists();
      queryClient.setQueryData(queryKey, liked);
      replaceListedPost(post.id, liked);
    },
    onError: (failure) => showToast(explain(failure), 'error'),
  });
  const { isLiked, likeCount } = liking.isPending ? withLike(post, liking.variables) : post;
  return { isLiked, likeCount, toggle: () => liking.mutate(!isLiked) };
}

/** Like `useChange`, for a change to which posts are listed. */
export function useFeedChange<Args extends unknown[], Reply>(
  change: (...args: Args) => Promise<Reply>,
): (...args: Args) => Promise<Reply> {
  const changeMine = useChange(change);
  return (...args) => changeMine(...args).finally(refreshPostLists);
}

export function useWritePost(): typeof writePost {
  return useFeedChange(writePost);
}

export function useEditPost(): typeof editPost {
  return useFeedChange(editPost);
}

export function useDeleteWriting(): typeof deleteWriting {
  return useFeedChange(deleteWriting);
}
