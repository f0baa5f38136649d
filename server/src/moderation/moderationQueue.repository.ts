// SEAM
import type { Connection } from '../database/connection';

export type ModerationQueueRepository = object;

export function moderationQueueRepository(_db: Connection): ModerationQueueRepository {
  return {};
}
