import { type Instant, seoulDay } from '@naranhi/domain/common/time';
import { termInput } from '@naranhi/domain/membership/api';
import { endAfterGrant, PLUS_TERMS, type PlusTerm } from '@naranhi/domain/membership/plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useEntryForm } from '../../hooks/useEntryForm';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import { ChipsField } from '../form/ChoiceFields';
import { SubmitButton } from '../form/SubmitButton';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

interface Props {
  title: string;
  detail: string;
  confirmLabel: string;
  /** The present end of Plus, to which the term is added. */
  plusUntil: Instant | null;
  initialMonths?: PlusTerm;
  /** The sheet closes once this succeeds. */
  onConfirm(months: PlusTerm, idempotencyKey: string): Promise<unknown>;
  onClose(): void;
}

/** Chooses a term of Plus, and shows the end date that it leads to. */
export function TermSheet(props: Props): ReactElement {
  const { plusUntil, initialMonths = PLUS_TERMS[0] } = props;
  const { t, longDay } = useWords();
  const now = useNow();
  const form = useEntryForm({
    initial: { months: initialMonths },
    schema: termInput,
    send: ({ months }, key) => props.onConfirm(months, key).then(props.onClose),
  });
  const months = useWatch({ control: form.control, name: 'months' });
  const date = longDay(seoulDay(endAfterGrant(plusUntil, months, now)));

  return (
    <Sheet title={props.title} detail={props.detail} onClose={props.onClose}>
      <ChipsField
        form={form}
        name="months"
        label={t('membership.plus.term')}
        choices={PLUS_TERMS.map((value) => ({
          value,
          label: t('common.months', { count: value }),
        }))}
      />
      <Notice icon="calendar-check-outline">
        {t(plusUntil ? 'membership.plus.wouldExtend' : 'membership.plus.wouldEnd', { date })}
      </Notice>
      <SubmitButton form={form} label={props.confirmLabel} />
    </Sheet>
  );
}
