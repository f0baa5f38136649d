// SEAM
import type { Connection } from '../database/connection';

export type MembershipsRepository = object;

export function membershipsRepository(_db: Connection): MembershipsRepository {
  return {};
}
