import { MAX_COMMENT_LENGTH } from '@naranhi/domain/community/post';
import type { ReactElement } from 'react';

import { Composer } from '../../components/ui/Composer';
import { useWriteComment } from '../../hooks/useComments';
import { useDraftText } from '../../hooks/useDraftText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWords } from '../../i18n/words';

export function CommentComposer(props: { postId: string; onSent(): void }): ReactElement {
  const { t } = useWords();
  const isOnline = useIsOnline();
  const writeComment = useWriteComment();
  const { text, setText, sendWith } = useDraftText(`comment.${props.postId}`);

  async function send(): Promise<void> {
    await sendWith((body, key) => writeComment(props.postId, body, key));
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
