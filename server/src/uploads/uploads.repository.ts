// SEAM
import type { Connection } from '../database/connection';

export type UploadsRepository = object;

export function uploadsRepository(_db: Connection): UploadsRepository {
  return {};
}
