import type { CaseSummary, Thread } from '@naranhi/domain/brokerage/case';
import { isStaffSeat } from '@naranhi/domain/brokerage/lifeCycle';
import { MAX_BODY_LENGTH } from '@naranhi/domain/chat/message';
import type { ReactElement } from 'react';

import { Composer } from '../../components/ui/Composer';
import { useWriteInCaseThread } from '../../hooks/useCaseThread';
import { useDraftText } from '../../hooks/useDraftText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWords } from '../../i18n/words';

interface Props {
  summary: CaseSummary;
  thread: Thread;
  onSent?(): void;
}

export function CaseComposer({ summary, thread, onSent }: Props): ReactElement {
  const { t, alias } = useWords();
  const isOnline = useIsOnline();
  const write = useWriteInCaseThread();
  const { side } = thread;
  const { text, setText, sendWith } = useDraftText(`case.${summary.id}.thread.${side}`);
  const placeholder = isStaffSeat(summary.seat)
    ? t('brokerage.thread.writeToParty', { alias: alias(thread.alias) })
    : t('brokerage.thread.writeToStaff');

  async function send(): Promise<void> {
    await sendWith((body, key) => write(summary.id, { side, body }, key));
    onSent?.();
  }

  return (
    <Composer
      placeholder={placeholder}
      text={text}
      onChangeText={setText}
      maxLength={MAX_BODY_LENGTH}
      cannotSend={!isOnline}
      onSend={send}
    />
  );
}
