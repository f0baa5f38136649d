import type { QueueCounts } from '@naranhi/domain/moderation/api';
import type { QueueItem, Suspension } from '@naranhi/domain/moderation/report';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import {
  dismissReports,
  fetchQueue,
  fetchQueueCounts,
  fetchSuspensions,
  liftSuspension,
  restore,
  revokeAuthorOf,
  sendReport,
  suspendAuthorOf,
  uphold,
} from '../services/moderation.service';
import { useChange } from './useChange';
import { type Pages, usePages } from './usePages';
import { useFeedChange } from './usePosts';

export function useSendReport(): typeof sendReport {
  return useChange(sendReport);
}

export function useQueueCounts(): UseQueryResult<QueueCounts> {
  return useQuery({ queryKey: [MINE, 'moderation', 'counts'], queryFn: fetchQueueCounts });
}

export function useQueueItems(list: 'reported' | 'hidden'): Pages<QueueItem> {
  return usePages([MINE, 'moderation', list], (cursor) => fetchQueue(list, cursor));
}

export function useUphold(): typeof uphold {
  return useFeedChange(uphold);
}

export function useDismissReports(): typeof dismissReports {
  return useFeedChange(dismissReports);
}

export function useRestore(): typeof restore {
  return useFeedChange(restore);
}

export function useRevokeAuthor(): typeof revokeAuthorOf {
  return useChange(revokeAuthorOf);
}

export function useSuspendAuthor(): typeof suspendAuthorOf {
  return useChange(suspendAuthorOf);
}

export function useSuspensions(): Pages<Suspension> {
  return usePages([MINE, 'moderation', 'suspended'], fetchSuspensions);
}

export function useLiftSuspension(): typeof liftSuspension {
  return useChange(liftSuspension);
}
