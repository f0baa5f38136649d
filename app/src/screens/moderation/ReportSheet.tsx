import type { Target } from '@naranhi/domain/moderation/report';
import type { ReactElement } from 'react';

import { ReasonSheet } from '../../components/form/ReasonSheet';
import { usualReasonsAgainst } from '../../components/moderation/usualReasons';
import { useSendReport } from '../../hooks/useModeration';
import { useWords } from '../../i18n/words';
import { showToast } from '../../utils/toast';

export function ReportSheet({ onClose, ...target }: Target & { onClose(): void }): ReactElement {
  const words = useWords();
  const { t } = words;
  const sendReport = useSendReport();

  return (
    <ReasonSheet
      title={t(`moderation.reporting.titles.${target.targetType}`)}
      detail={t('moderation.reporting.detail')}
      confirmLabel={t('moderation.reporting.send')}
      usualReasons={usualReasonsAgainst(target, words)}
      draftKey={`report.${target.targetId}`}
      onConfirm={async (reason, idempotencyKey) => {
        await sendReport({ ...target, reason }, idempotencyKey);
        showToast(t('moderation.reporting.sent'));
      }}
      onClose={onClose}
    />
  );
}
