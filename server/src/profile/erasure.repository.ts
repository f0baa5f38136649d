// SEAM
import type { Connection } from '../database/connection';

export type ErasureRepository = object;

export function erasureRepository(_db: Connection): ErasureRepository {
  return {};
}
