// SEAM
import type { Connection } from '../database/connection';

export type PostsRepository = object;

export function postsRepository(_db: Connection): PostsRepository {
  return {};
}
