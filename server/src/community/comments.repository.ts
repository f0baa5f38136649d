// SEAM
import type { Connection } from '../database/connection';

export type CommentsRepository = object;

export function commentsRepository(_db: Connection): CommentsRepository {
  return {};
}
