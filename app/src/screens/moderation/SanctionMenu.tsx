import type { Author, Target } from '@naranhi/domain/moderation/report';
import { refusalToSuspend } from '@naranhi/domain/moderation/rules';
import { type ReactElement, useState } from 'react';

import { MenuRow } from '../../components/ui/MenuRow';
import { Sheet } from '../../components/ui/Sheet';
import { Stack } from '../../components/ui/Stack';
import { useWords } from '../../i18n/words';
import { DecisionSheet } from './DecisionSheet';

interface Props {
  author: Author;
  /** Something of theirs, since moderators are not given their id. */
  target: Target;
  onClose(): void;
}

export function SanctionMenu({ author, target, onClose }: Props): ReactElement {
  const { t, explain } = useWords();
  const [decision, setDecision] = useState<'revoke' | 'suspend'>();
  const refusal = refusalToSuspend(author);

  if (decision) return <DecisionSheet decision={decision} target={target} onClose={onClose} />;
  return (
    <Sheet title={author.nickname} detail={t(`market.roles.${author.role}`)} onClose={onClose}>
      <Stack gap={0}>
        {author.isVerified && (
          <MenuRow
            icon="shield-off-outline"
            label={t('moderation.decisions.revoke.action')}
            onPress={() => setDecision('revoke')}
          />
        )}
        <MenuRow
          isDestructive
          icon="account-lock-outline"
          label={t('moderation.decisions.suspend.action')}
          detail={refusal ? explain(refusal) : undefined}
          disabled={refusal !== null}
          onPress={() => setDecision('suspend')}
        />
      </Stack>
    </Sheet>
  );
}
