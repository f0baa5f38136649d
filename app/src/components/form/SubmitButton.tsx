import type { Refusal } from '@naranhi/domain/api/refusal';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { isWorthRetrying } from '../../api/failures';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWords } from '../../i18n/words';
import { Button, type ButtonProps } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';

interface Props<Values extends FieldValues> extends Pick<ButtonProps, 'label' | 'look' | 'icon'> {
  form: EntryForm<Values>;
  /** A rule that forbids sending, whatever is typed. */
  blockedBy?: Refusal | null;
  /** Finds an amount that is probably mistyped, which is then sent only once it is confirmed. */
  slipIn?(values: Values): number | undefined;
}

/** Sends a form, under a notice of why it cannot be sent or was not. */
export function SubmitButton<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { form, blockedBy, slipIn } = props;
  const { t, won, explain } = useWords();
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control: form.control });
  const [slipKrw, setSlipKrw] = useState<number>();

  function submit(): Promise<void> {
    if (!slipIn) return form.submit();
    return form.whenValid((values) => {
      const slip = slipIn(values);
      return slip === undefined ? form.submit() : setSlipKrw(slip);
    });
  }

  function notice(): ReactElement | null {
    if (blockedBy) return <Notice icon="lock-outline">{explain(blockedBy)}</Notice>;
    if (!isOnline) {
      const reason = t(form.keepsDraft ? 'common.offlineDraft' : 'common.offlineAction');
      return <Notice icon="cloud-off-outline">{reason}</Notice>;
    }
    return form.failure ? <Notice isFailure>{explain(form.failure)}</Notice> : null;
  }

  return (
    <>
      {notice()}
      <Button
        needsNetwork
        look={props.look}
        icon={props.icon}
        label={isWorthRetrying(form.failure) ? t('common.retry') : props.label}
        disabled={Boolean(blockedBy)}
        isBusy={isSubmitting}
        onPress={submit}
      />
      {slipKrw !== undefined && (
        <ConfirmDialog
          isDestructive
          icon="currency-krw"
          title={t('common.slip.title', { amount: won(slipKrw) })}
          detail={t('common.slip.detail')}
          confirmLabel={t('common.slip.confirm')}
          dismissLabel={t('common.slip.dismiss')}
          // The button shows the sending, so the dialog is gone before the screen is left.
          onConfirm={() => void form.submit()}
          onClose={() => setSlipKrw(undefined)}
        />
      )}
    </>
  );
}
