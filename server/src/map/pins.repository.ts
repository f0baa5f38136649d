// SEAM
import type { Connection } from '../database/connection';

export type PinsRepository = object;

export function pinsRepository(_db: Connection): PinsRepository {
  return {};
}
