import type { Writing, WritingTarget } from '@naranhi/domain/community/post';
import { refusalToBlock } from '@naranhi/domain/community/rules';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { MenuRow } from '../../components/ui/MenuRow';
import { Sheet } from '../../components/ui/Sheet';
import { Stack } from '../../components/ui/Stack';
import { useBlockAuthor } from '../../hooks/useBlocks';
import { useBusyPress } from '../../hooks/useBusyPress';
import { useRestore } from '../../hooks/useModeration';
import { useRole } from '../../hooks/useSession';
import { useWords } from '../../i18n/words';
import { DecisionSheet } from '../moderation/DecisionSheet';
import { ReportSheet } from '../moderation/ReportSheet';

export interface MenuProps {
  targetType: WritingTarget['targetType'];
  writing: Writing;
  /** Called once it has been deleted, or its author blocked. */
  onGone?(): void;
  onClose(): void;
}

/** What can be done about someone else's post or comment. */
export function ReaderMenu({ targetType, writing, onGone, onClose }: MenuProps): ReactElement {
  const { t } = useWords();
  const isModerator = useRole() === 'moderator';
  const [choice, setChoice] = useState<'report' | 'block' | 'hide'>();
  const target = { targetType, targetId: writing.id };
  const blockAuthor = useBlockAuthor();
  const restore = useRestore();
  const restoring = useBusyPress(() => restore(target).then(onClose));

  if (choice === 'report') return <ReportSheet {...target} onClose={onClose} />;
  if (choice === 'hide')
    return <DecisionSheet decision="uphold" target={target} onClose={onClose} />;
  if (choice === 'block') {
    return (
      <ConfirmDialog
        isDestructive
        icon="account-cancel-outline"
        title={t('community.blocks.title', { nickname: writing.nickname })}
        detail={t('community.blocks.detail')}
        confirmLabel={t('community.blocks.confirm')}
        onConfirm={() => blockAuthor(target).then(onGone)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t(`moderation.targets.${targetType}`)} onClose={onClose}>
      <Stack gap={0}>
        {isModerator && writing.hidden && (
          <MenuRow icon="eye-outline" label={t('moderation.restore')} onPress={restoring.press} />
        )}
        {isModerator && !writing.hidden && (
          <MenuRow
            icon="eye-off-outline"
            label={t(`moderation.decisions.${targetType}.action`)}
            onPress={() => setChoice('hide')}
          />
        )}
        <MenuRow
          icon="flag-outline"
          label={t(`moderation.reporting.titles.${targetType}`)}
          onPress={() => setChoice('report')}
        />
        {!refusalToBlock(writing) && (
          <MenuRow
            isDestructive
            icon="account-cancel-outline"
            label={t('community.blocks.action')}
            onPress={() => setChoice('block')}
          />
        )}
      </Stack>
    </Sheet>
  );
}
