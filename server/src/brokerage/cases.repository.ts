// SEAM
import type { Connection } from '../database/connection';

export type CasesRepository = object;

export function casesRepository(_db: Connection): CasesRepository {
  return {};
}
