// SEAM
import type { Connection } from '../database/connection';

export type SuspensionsRepository = object;

export function suspensionsRepository(_db: Connection): SuspensionsRepository {
  return {};
}
