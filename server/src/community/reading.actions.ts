import type { Page, PageQuery } from '@naranhi/domain/api/page';
import type { FeedQuery } from '@naranhi/domain/community/api';
import type { Post } from '@naranhi/domain/community/post';
import { searchWordsOf } from '@naranhi/domain/community/search';

import type { User } from '../accounts/users.repository';
import { readPage } from '../database/paging';
import type { Repositories } from '../database/repositories';
import type { Core } from '../dependencies';
import { readableBy } from './access';
import { postView } from './community.views';

export async function readPost({ posts }: Repositories, viewer: User, id: string): Promise<Post> {
  return postView(readableBy(viewer, await posts.find(id, viewer.id)), viewer);
}

export function listFeed(
  { database: { posts } }: Core,
  viewer: User,
  query: FeedQuery,
): Promise<Page<Post>> {
  const words = searchWordsOf(query.search ?? '');
  const filter = { viewerId: viewer.id, topic: query.topic, kind: query.kind };
  return readPage(
    query,
    (slice) => (words.length > 0 ? posts.search(words, filter, slice) : posts.list(filter, slice)),
    (post) => postView(post, viewer),
  );
}

export function listMyPosts(
  { database: { posts } }: Core,
  author: User,
  query: PageQuery,
): Promise<Page<Post>> {
  return readPage(
    query,
    (slice) => posts.list({ viewerId: author.id, authorId: author.id }, slice),
    (post) => postView(post, author),
  );
}
