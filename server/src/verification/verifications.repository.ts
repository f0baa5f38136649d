// SEAM
import type { Connection } from '../database/connection';

export type VerificationsRepository = object;

export function verificationsRepository(_db: Connection): VerificationsRepository {
  return {};
}
