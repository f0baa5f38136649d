import { MAX_COMMENT_LENGTH } from '@naranhi/domain/community/post';
import { type ReactElement, useEffect, useRef } from 'react';

import { Composer } from '../../components/ui/Composer';
import { useWriteComment } from '../../hooks/useComments';
import { useDraftText } from '../../hooks/useDraftText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWords } from '../../i18n/words';

export function CommentComposer(props: { postId: string; onSent(): void }): ReactElement {
  const { t } = useWords();
  const isOnline = useIsOnline();
  const writeComment = useWriteComment();
  const { text, setText, idempotencyKey } = useDraftText(`comment:${props.postId}`);
  const latestText = useRef(text);
  useEffect(() => {
    latestText.current = text;
  }, [text]);

  async function send(): Promise<void> {
    await writeComment(props.postId, text, idempotencyKey);
    // Whatever was typed while the comment was on its way stays.
    setText(latestText.current.replace(text, ''));
    props.onSent();
  }

  return (
    <Composer
      placeholder={t('community.writeComment')}
      text={text}
      onChangeText={setText}
      maxLength={MAX_COMMENT_LENGTH}
      cannotSend={!isOnline}
      onSend={send}
    />
  );
}
