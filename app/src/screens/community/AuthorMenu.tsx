import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { MenuRow } from '../../components/ui/MenuRow';
import { Sheet } from '../../components/ui/Sheet';
import { Stack } from '../../components/ui/Stack';
import { useDeleteWriting } from '../../hooks/usePosts';
import { useWords } from '../../i18n/words';
import { EditCommentSheet } from './EditCommentSheet';
import type { MenuProps } from './ReaderMenu';

/** What its author can do with a post or a comment. */
export function AuthorMenu({ targetType, writing, onGone, onClose }: MenuProps): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const deleteWriting = useDeleteWriting();
  const [choice, setChoice] = useState<'edit' | 'delete'>();

  function edit(): void {
    if (targetType === 'comment') return setChoice('edit');
    onClose();
    navigation.navigate('WritePost', { editId: writing.id });
  }

  if (choice === 'edit') return <EditCommentSheet comment={writing} onClose={onClose} />;
  if (choice === 'delete') {
    return (
      <ConfirmDialog
        isDestructive
        icon="delete-outline"
        title={t(`community.deleting.${targetType}.title`)}
        detail={t(`community.deleting.${targetType}.detail`)}
        confirmLabel={t('community.deleting.confirm')}
        onConfirm={() => deleteWriting({ targetType, targetId: writing.id }).then(onGone)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t(`moderation.targets.${targetType}`)} onClose={onClose}>
      <Stack gap={0}>
        <MenuRow icon="pencil-outline" label={t(`community.edit.${targetType}`)} onPress={edit} />
        <MenuRow
          isDestructive
          icon="delete-outline"
          label={t(`community.deleting.${targetType}.action`)}
          onPress={() => setChoice('delete')}
        />
      </Stack>
    </Sheet>
  );
}
