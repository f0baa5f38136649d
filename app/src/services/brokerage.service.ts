import type { Page } from '@naranhi/domain/api/page';
import { brokerageApi, type HandOverInput, type TickInput } from '@naranhi/domain/brokerage/api';
import type { BrokerageCase, CaseSummary } from '@naranhi/domain/brokerage/case';
import type { NoteInput } from '@naranhi/domain/brokerage/history';
import type { Move } from '@naranhi/domain/brokerage/moves';
import type { PlannedDates } from '@naranhi/domain/brokerage/progress';
import type { QueueChoice, QueueCounts } from '@naranhi/domain/brokerage/queue';
import type { CaseMessage, CaseMessageInput } from '@naranhi/domain/brokerage/thread';
import type { VisitInput, VisitOutcome } from '@naranhi/domain/brokerage/visits';
import type { Side } from '@naranhi/domain/deals/deal';

import { call } from '../api/client';

export function fetchCase(id: string): Promise<BrokerageCase> {
  return call(brokerageApi.read, { id });
}

export function fetchQueue(choice: QueueChoice, cursor?: string): Promise<Page<CaseSummary>> {
  return call(brokerageApi.queue, { query: { ...choice, cursor } });
}

export function fetchQueueCounts(): Promise<QueueCounts> {
  return call(brokerageApi.counts);
}

export function handOver(
  dealId: string,
  body: HandOverInput,
  idempotencyKey: string,
): Promise<BrokerageCase> {
  return call(brokerageApi.handOver, { id: dealId, body, idempotencyKey });
}

export function claimCase(id: string): Promise<BrokerageCase> {
  return call(brokerageApi.claim, { id });
}

export function releaseCase(id: string): Promise<BrokerageCase> {
  return call(brokerageApi.release, { id });
}

export function takeOverCase(id: string, reason: string): Promise<BrokerageCase> {
  return call(brokerageApi.takeOver, { id, body: { reason } });
}

export function moveCase(id: string, body: Move): Promise<BrokerageCase> {
  return call(brokerageApi.move, { id, body });
}

export function scheduleVisit(id: string, body: VisitInput): Promise<BrokerageCase> {
  return call(brokerageApi.scheduleVisit, { id, body });
}

export function settleVisit(id: string, body: VisitOutcome): Promise<BrokerageCase> {
  return call(brokerageApi.settleVisit, { id, body });
}

export function planDates(id: string, body: PlannedDates): Promise<BrokerageCase> {
  return call(brokerageApi.plan, { id, body });
}

export function tickItem(id: string, body: TickInput): Promise<BrokerageCase> {
  return call(brokerageApi.tick, { id, body });
}

export function writeNote(
  id: string,
  body: NoteInput,
  idempotencyKey: string,
): Promise<BrokerageCase> {
  return call(brokerageApi.note, { id, body, idempotencyKey });
}

export function fetchCaseThread(
  id: string,
  side: Side,
  cursor?: string,
): Promise<Page<CaseMessage>> {
  return call(brokerageApi.messages, { id, query: { side, cursor } });
}

export function writeInCaseThread(
  id: string,
  body: CaseMessageInput,
  idempotencyKey: string,
): Promise<CaseMessage> {
  return call(brokerageApi.write, { id, body, idempotencyKey });
}

export function markCaseThreadRead(id: string, side: Side): Promise<void> {
  return call(brokerageApi.markRead, { id, body: { side } });
}
