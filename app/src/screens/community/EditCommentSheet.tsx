import { commentInput, MAX_COMMENT_LENGTH, type Writing } from '@naranhi/domain/community/post';
import type { ReactElement } from 'react';

import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/ui/Sheet';
import { useEditComment } from '../../hooks/useComments';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useWords } from '../../i18n/words';

interface Props {
  comment: Writing;
  onClose(): void;
}

export function EditCommentSheet({ comment, onClose }: Props): ReactElement {
  const { t } = useWords();
  const editComment = useEditComment();
  const form = useEntryForm({
    initial: { body: comment.body },
    draftKey: `editComment.${comment.id}`,
    schema: commentInput,
    send: ({ body }) => editComment(comment.id, body).then(onClose),
  });

  return (
    <Sheet title={t('community.edit.comment')} onClose={onClose}>
      <TextField
        multiline
        form={form}
        name="body"
        label={t('community.yourComment')}
        countsTo={MAX_COMMENT_LENGTH}
      />
      <SubmitButton form={form} label={t('community.save')} />
    </Sheet>
  );
}
