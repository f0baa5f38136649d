import { MAX_REASON_LENGTH, reasonInput } from '@naranhi/domain/common/text';
import type { ReactElement } from 'react';

import { useEntryForm } from '../../hooks/useEntryForm';
import { useWords } from '../../i18n/words';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';

interface Props {
  title: string;
  /** What will happen, and who reads the reason. */
  detail: string;
  confirmLabel: string;
  isDestructive?: boolean;
  draftKey: string;
  /** The sheet closes once this succeeds. */
  onConfirm(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Confirms an action that needs a written reason. */
export function ReasonSheet(props: Props): ReactElement {
  const { t } = useWords();
  const form = useEntryForm({
    initial: { reason: '' },
    draftKey: props.draftKey,
    schema: reasonInput,
    send: ({ reason }) => props.onConfirm(reason).then(props.onClose),
  });

  return (
    <Sheet title={props.title} detail={props.detail} onClose={props.onClose}>
      <TextField
        multiline
        form={form}
        name="reason"
        label={t('common.reason')}
        countsTo={MAX_REASON_LENGTH}
      />
      <SubmitButton
        form={form}
        label={props.confirmLabel}
        look={props.isDestructive ? 'destructive' : 'primary'}
      />
    </Sheet>
  );
}
