// SEAM
import type { Connection } from '../database/connection';

export type MatchesRepository = object;

export function matchesRepository(_db: Connection): MatchesRepository {
  return {};
}
