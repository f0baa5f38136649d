import { MAX_REASON_LENGTH, reasonInput } from '@naranhi/domain/common/text';
import { isWriting, type Target } from '@naranhi/domain/moderation/report';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Chips } from '../../components/ui/Chips';
import { Sheet } from '../../components/ui/Sheet';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useSendReport } from '../../hooks/useModeration';
import { useWords } from '../../i18n/words';
import { showToast } from '../../utils/toast';

const COMMUNITY_REASONS = ['spam', 'abuse', 'untrue', 'privacy', 'fraud'] as const;
const MARKET_REASONS = ['bait', 'contact', 'spam', 'abuse', 'fraud'] as const;

export function ReportSheet({ onClose, ...target }: Target & { onClose(): void }): ReactElement {
  const { t } = useWords();
  const sendReport = useSendReport();
  const form = useEntryForm({
    initial: { reason: '' },
    draftKey: `report.${target.targetId}`,
    schema: reasonInput,
    async send({ reason }, idempotencyKey) {
      await sendReport({ ...target, reason }, idempotencyKey);
      showToast(t('moderation.reporting.sent'));
      onClose();
    },
  });
  const { field } = useController({ control: form.control, name: 'reason' });
  const usualReasons = (isWriting(target) ? COMMUNITY_REASONS : MARKET_REASONS).map((reason) =>
    t(`moderation.reasons.${reason}`),
  );

  return (
    <Sheet
      title={t(`moderation.reporting.titles.${target.targetType}`)}
      detail={t('moderation.reporting.detail')}
      onClose={onClose}
    >
      <Chips
        label={t('moderation.reporting.usualReasons')}
        choices={usualReasons.map((label) => ({ value: label, label }))}
        value={field.value}
        onChange={field.onChange}
      />
      <TextField
        multiline
        form={form}
        name="reason"
        label={t('common.reason')}
        placeholder={t('moderation.reporting.hint')}
        countsTo={MAX_REASON_LENGTH}
      />
      <SubmitButton form={form} label={t('moderation.reporting.send')} />
    </Sheet>
  );
}
