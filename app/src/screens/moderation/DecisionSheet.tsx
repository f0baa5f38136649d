import type { Target } from '@naranhi/domain/moderation/report';
import type { ReactElement } from 'react';

import { ReasonSheet } from '../../components/form/ReasonSheet';
import { usualReasonsAgainst } from '../../components/moderation/usualReasons';
import { useRevokeAuthor, useSuspendAuthor, useUphold } from '../../hooks/useModeration';
import { useWords } from '../../i18n/words';
import { showToast } from '../../utils/toast';

interface Props {
  decision: 'uphold' | 'revoke' | 'suspend';
  target: Target;
  onClose(): void;
}

/** Asks a moderator why they are acting against something or its author, and then acts. */
export function DecisionSheet({ decision, target, onClose }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const actions = { uphold: useUphold(), revoke: useRevokeAuthor(), suspend: useSuspendAuthor() };
  // What upholding does depends on what was reported.
  const wording = decision === 'uphold' ? target.targetType : decision;
  return (
    <ReasonSheet
      isDestructive
      title={t(`moderation.decisions.${wording}.title`)}
      detail={t(`moderation.decisions.${wording}.detail`)}
      confirmLabel={t(`moderation.decisions.${wording}.action`)}
      usualReasons={usualReasonsAgainst(target, words)}
      draftKey={`${decision}.${target.targetId}`}
      onConfirm={async (reason) => {
        await actions[decision]({ ...target, reason });
        showToast(t(`moderation.outcomes.${decision}`));
      }}
      onClose={onClose}
    />
  );
}
