import type { BrokerageCase, CaseSummary } from '@naranhi/domain/brokerage/case';
import type { QueueChoice, QueueCounts } from '@naranhi/domain/brokerage/queue';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE, queryClient } from '../api/cache';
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
import { useChange } from './useChange';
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

/** Every change answers with the case, so the tracker shows it without waiting for a refresh. */
function useCaseChange<Args extends unknown[]>(
  change: (...args: Args) => Promise<BrokerageCase>,
): typeof change {
  return useChange(async (...args) => {
    const changed = await change(...args);
    queryClient.setQueryData(keyOf(changed.id), changed);
    return changed;
  });
}

export function useHandOver(): typeof handOver {
  return useCaseChange(handOver);
}

export function useClaimCase(): typeof claimCase {
  return useCaseChange(claimCase);
}

export function useReleaseCase(): typeof releaseCase {
  return useCaseChange(releaseCase);
}

export function useTakeOverCase(): typeof takeOverCase {
  return useCaseChange(takeOverCase);
}

export function useMoveCase(): typeof moveCase {
  return useCaseChange(moveCase);
}

export function useScheduleVisit(): typeof scheduleVisit {
  return useCaseChange(scheduleVisit);
}

export function useSettleVisit(): typeof settleVisit {
  return useCaseChange(settleVisit);
}

export function usePlanDates(): typeof planDates {
  return useCaseChange(planDates);
}

export function useTickItem(): typeof tickItem {
  return useCaseChange(tickItem);
}

export function useWriteNote(): typeof writeNote {
  return useCaseChange(writeNote);
}
