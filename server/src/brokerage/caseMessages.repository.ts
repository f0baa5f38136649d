// SEAM
import type { Connection } from '../database/connection';

export type CaseMessagesRepository = object;

export function caseMessagesRepository(_db: Connection): CaseMessagesRepository {
  return {};
}
