// SEAM
import type { Connection } from '../database/connection';

export type ReportsRepository = object;

export function reportsRepository(_db: Connection): ReportsRepository {
  return {};
}
