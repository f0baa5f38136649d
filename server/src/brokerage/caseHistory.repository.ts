// SEAM
import type { Connection } from '../database/connection';

export type CaseHistoryRepository = object;

export function caseHistoryRepository(_db: Connection): CaseHistoryRepository {
  return {};
}
