import type { Instant } from '@naranhi/domain/common/time';
import type {
  HistoryEntry,
  PlusRequest,
  QueuedPlusRequest,
  Standing,
} from '@naranhi/domain/membership/membership';
import { tierAt } from '@naranhi/domain/membership/tiers';

import type { HistoryRecord, PlusRequestRecord, QueuedRecord } from './memberships.repository';

export function standingView(plusUntil: Instant | null, now: Instant): Standing {
  const tier = tierAt(plusUntil, now);
  return { tier, plusUntil: tier === 'plus' ? plusUntil : null };
}

export function plusRequestView({ id, alias, months, createdAt }: PlusRequestRecord): PlusRequest {
  return { id, alias, months, createdAt };
}

export function queuedView(request: QueuedRecord, now: Instant): QueuedPlusRequest {
  return {
    ...plusRequestView(request),
    ...standingView(request.plusUntil, now),
    openRequestCount: request.openRequestCount,
    joinedAt: request.joinedAt,
  };
}

export function historyView({ id, change, createdAt }: HistoryRecord): HistoryEntry {
  return { id, createdAt, ...change };
}
