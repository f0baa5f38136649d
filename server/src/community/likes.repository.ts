// SEAM
import type { Connection } from '../database/connection';

export type LikesRepository = object;

export function likesRepository(_db: Connection): LikesRepository {
  return {};
}
