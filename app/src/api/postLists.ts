import type { Page } from '@naranhi/domain/api/page';
import type { Post } from '@naranhi/domain/community/post';
import type { InfiniteData } from '@tanstack/react-query';

import { fetchAgain, queryClient } from './cache';

/** Starts the key of every list of posts. */
export const POST_LISTS = 'posts';

type PostList = InfiniteData<Page<Post>>;
const ALL_LISTS = { queryKey: [POST_LISTS] };

/** Updates a post wherever it is listed, or with null takes it out, and moves no other. */
export function replaceListedPost(id: string, post: Post | null): void {
  const replaceIn = (page: Page<Post>): Page<Post> => ({
    ...page,
    items: page.items.flatMap((listed) => (listed.id === id ? (post ?? []) : listed)),
  });
  queryClient.setQueriesData<PostList>(
    ALL_LISTS,
    (list) => list && { ...list, pages: list.pages.map(replaceIn) },
  );
}

/** Lists that are off screen are dropped, or a blocked author's posts would flash up in them. */
export function refreshPostLists(): void {
  queryClient.removeQueries({ ...ALL_LISTS, type: 'inactive' });
  void fetchAgain([POST_LISTS]);
}
