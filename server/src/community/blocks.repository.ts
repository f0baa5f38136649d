// SEAM
import type { Connection } from '../database/connection';

export type BlocksRepository = object;

export function blocksRepository(_db: Connection): BlocksRepository {
  return {};
}
