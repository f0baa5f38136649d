import type { Thread } from '@naranhi/domain/brokerage/case';
import type { CaseMessage } from '@naranhi/domain/brokerage/thread';
import { useEffect } from 'react';

import { MINE } from '../api/cache';
import {
  fetchCaseThread,
  markCaseThreadRead,
  writeInCaseThread,
} from '../services/brokerage.service';
import { useChange } from './useChange';
import { useIsInView } from './useIsInView';
import { type Pages, usePages } from './usePages';

/** Newest first. The thread is marked read for as long as it is on screen. */
export function useCaseThread(caseId: string, { side, unreadCount }: Thread): Pages<CaseMessage> {
  const markRead = useChange(markCaseThreadRead);
  const isInView = useIsInView();
  const messages = usePages([MINE, 'caseThread', caseId, side], (cursor) =>
    fetchCaseThread(caseId, side, cursor),
  );
  const newestId = messages.data?.[0]?.id;

  useEffect(() => {
    // If this fails, the count stays until the thread is next opened.
    if (isInView && newestId && unreadCount > 0) markRead(caseId, side).catch(() => {});
  }, [markRead, caseId, side, newestId, unreadCount, isInView]);

  return messages;
}

export function useWriteInCaseThread(): typeof writeInCaseThread {
  return useChange(writeInCaseThread);
}
