import type { BrokerageCase, CaseSummary } from '@naranhi/domain/brokerage/case';
import type { QueueChoice, QueueCounts } from '@naranhi/domain/brokerage/queue';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import {
  claimCase,
  fetchCase,
  fetchQueue,
  fetchQueueCounts,
  handOver,
  moveCase,
  planDates,
  releaseCase,
  scheduleVisit,
  settleVisit,
  takeOverCase,
  tickItem,
  writeNote,
} from '../services/brokerage.service';
import { useCachedChange } from './useChange';
import { type Pages, usePages } from './usePages';

const keyOf = (id: string): QueryKey => [MINE, 'case', id];

export function useCase(id: string): UseQueryResult<BrokerageCase> {
  return useQuery({ queryKey: keyOf(id), queryFn: () => fetchCase(id) });
}

export function useCaseQueue(choice: QueueChoice): Pages<CaseSummary> {
  return usePages([MINE, 'caseQueue', choice], (cursor) => fetchQueue(choice, cursor));
}

export function useCaseCounts(): UseQueryResult<QueueCounts> {
  return useQuery({ queryKey: [MINE, 'caseCounts'], queryFn: fetchQueueCounts });
}

export function useHandOver(): typeof handOver {
  return useCachedChange(handOver, keyOf);
}

export function useClaimCase(): typeof claimCase {
  return useCachedChange(claimCase, keyOf);
}

export function useReleaseCase(): typeof releaseCase {
  return useCachedChange(releaseCase, keyOf);
}

export function useTakeOverCase(): typeof takeOverCase {
  return useCachedChange(takeOverCase, keyOf);
}

export function useMoveCase(): typeof moveCase {
  return useCachedChange(moveCase, keyOf);
}

export function useScheduleVisit(): typeof scheduleVisit {
  return useCachedChange(scheduleVisit, keyOf);
}

export function useSettleVisit(): typeof settleVisit {
  return useCachedChange(settleVisit, keyOf);
}

export function usePlanDates(): typeof planDates {
  return useCachedChange(planDates, keyOf);
}

export function useTickItem(): typeof tickItem {
  return useCachedChange(tickItem, keyOf);
}

export function useWriteNote(): typeof writeNote {
  return useCachedChange(writeNote, keyOf);
}
