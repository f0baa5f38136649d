import type { Thread } from '@naranhi/domain/brokerage/case';
import type { CaseMessage } from '@naranhi/domain/brokerage/thread';
import type { Side } from '@naranhi/domain/deals/deal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { MINE } from '../api/cache';
import {
  fetchCaseThread,
  markCaseThreadRead,
  writeInCaseThread,
} from '../services/brokerage.service';
import { readDraft } from '../stores/drafts.store';
import { useChange } from './useChange';
import { useDraftText } from './useDraftText';
import { useIsInForeground } from './useIsInForeground';
import { type Pages, usePages } from './usePages';

/** Newest first. The thread is marked read for as long as it is on screen. */
export function useCaseThread(caseId: string, { side, unreadCount }: Thread): Pages<CaseMessage> {
  const markRead = useChange(markCaseThreadRead);
  const isFocused = useIsFocused();
  const isBeingRead = useIsInForeground() && isFocused;
  const messages = usePages([MINE, 'caseThread', caseId, side], (cursor) =>
    fetchCaseThread(caseId, side, cursor),
  );
  const newestId = messages.data?.[0]?.id;

  useEffect(() => {
    // If this fails, the count stays until the thread is next opened.
    if (isBeingRead && newestId && unreadCount > 0) markRead(caseId, side).catch(() => {});
  }, [markRead, caseId, side, newestId, unreadCount, isBeingRead]);

  return messages;
}

interface CaseMessageDraft {
  text: string;
  setText(text: string): void;
  send(): Promise<void>;
}

/** A message stays in its box until the server has it, so one that fails is there to send again. */
export function useCaseMessageDraft(caseId: string, side: Side): CaseMessageDraft {
  const key = `case.${caseId}.thread.${side}`;
  const { text, setText, idempotencyKey } = useDraftText(key);
  const write = useChange(writeInCaseThread);

  async function send(): Promise<void> {
    await write(caseId, { side, body: text }, idempotencyKey);
    const wasEditedMeanwhile = readDraft(key)?.idempotencyKey !== idempotencyKey;
    if (!wasEditedMeanwhile) setText('');
  }

  return { text, setText, send };
}
