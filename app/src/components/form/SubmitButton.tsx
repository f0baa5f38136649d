import type { Refusal } from '@naranhi/domain/api/refusal';
import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { isWorthRetrying } from '../../api/failures';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWords } from '../../i18n/words';
import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props<Values extends FieldValues> extends Pick<ButtonProps, 'label' | 'look' | 'icon'> {
  form: EntryForm<Values>;
  /** A rule that forbids sending, whatever is typed. */
  blockedBy?: Refusal | null;
  /** For a form that has something to ask before it is sent. */
  onPress?(): unknown;
}

/** Sends a form, under a notice of why it cannot be sent or was not. */
export function SubmitButton<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { form, blockedBy } = props;
  const { t, explain } = useWords();
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control: form.control });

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
        onPress={props.onPress ?? form.submit}
      />
    </>
  );
}
