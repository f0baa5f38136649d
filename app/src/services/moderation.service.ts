import type { Page } from '@naranhi/domain/api/page';
import type { WritingTarget } from '@naranhi/domain/community/post';
import { moderationApi, type QueueCounts } from '@naranhi/domain/moderation/api';
import type {
  QueueItem,
  Report,
  Suspension,
  Target,
  TargetWithReason,
} from '@naranhi/domain/moderation/report';

import { call } from '../api/client';

export function sendReport(body: TargetWithReason, idempotencyKey: string): Promise<Report> {
  return call(moderationApi.report, { body, idempotencyKey });
}

export function fetchQueueCounts(): Promise<QueueCounts> {
  return call(moderationApi.counts);
}

export function fetchQueue(list: 'reported' | 'hidden', cursor?: string): Promise<Page<QueueItem>> {
  return call(moderationApi[list], { query: { cursor } });
}

export function uphold(body: TargetWithReason): Promise<void> {
  return call(moderationApi.uphold, { body });
}

export function dismissReports(target: Target): Promise<void> {
  return call(moderationApi.dismiss, { body: target });
}

export function restore(target: WritingTarget): Promise<void> {
  return call(moderationApi.restore, { body: target });
}

export function revokeAuthorOf(body: TargetWithReason): Promise<void> {
  return call(moderationApi.revokeVerification, { body });
}

export function suspendAuthorOf(body: TargetWithReason): Promise<void> {
  return call(moderationApi.suspend, { body });
}

export function fetchSuspensions(cursor?: string): Promise<Page<Suspension>> {
  return call(moderationApi.suspensions, { query: { cursor } });
}

export function liftSuspension(id: string): Promise<void> {
  return call(moderationApi.lift, { id });
}
