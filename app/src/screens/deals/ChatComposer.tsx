import { MAX_BODY_LENGTH } from '@naranhi/domain/chat/message';
import type { ReactElement } from 'react';

import { Composer } from '../../components/ui/Composer';
import { useDraftText } from '../../hooks/useDraftText';
import { sendThroughOutbox } from '../../hooks/useOutbox';
import { useWords } from '../../i18n/words';

export function ChatComposer({ chatId }: { chatId: string }): ReactElement {
  const { t } = useWords();
  const { text, setText } = useDraftText(`chat.${chatId}`);

  function send(): void {
    sendThroughOutbox(chatId, text.trim());
    setText('');
  }

  return (
    <Composer
      placeholder={t('deals.write')}
      text={text}
      onChangeText={setText}
      maxLength={MAX_BODY_LENGTH}
      onSend={send}
    />
  );
}
