import { MAX_REASON_LENGTH, reasonInput } from '@naranhi/domain/common/text';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useEntryForm } from '../../hooks/useEntryForm';
import { useWords } from '../../i18n/words';
import { Chips } from '../ui/Chips';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';

interface Props {
  title: string;
  /** What will happen, and who reads the reason. */
  detail: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** A tap on one writes it, to be sent as it is or added to. */
  usualReasons?: string[];
  draftKey: string;
  /** The sheet closes once this succeeds. */
  onConfirm(reason: string, idempotencyKey: string): Promise<unknown>;
  onClose(): void;
}

/** Confirms an action that needs a written reason. */
export function ReasonSheet(props: Props): ReactElement {
  const { t } = useWords();
  const form = useEntryForm({
    initial: { reason: '' },
    draftKey: props.draftKey,
    schema: reasonInput,
    send: ({ reason }, key) => props.onConfirm(reason, key).then(props.onClose),
  });
  const { field } = useController({ control: form.control, name: 'reason' });

  return (
    <Sheet title={props.title} detail={props.detail} onClose={props.onClose}>
      {props.usualReasons && (
        <Chips
          label={t('common.usualReasons')}
          choices={props.usualReasons.map((label) => ({ value: label, label }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      <TextField
        multiline
        form={form}
        name="reason"
        label={t('common.reason')}
        placeholder={props.usualReasons && t('common.ownReason')}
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
