import { itemsInHand } from '@naranhi/domain/brokerage/checklist';
import { factsOf, moveInput, refusalOfMove } from '@naranhi/domain/brokerage/moves';
import { type Quote, quoteFor } from '@naranhi/domain/brokerage/quote';
import { shownStage, stepAfter } from '@naranhi/domain/brokerage/stages';
import { seoulDay } from '@naranhi/domain/common/time';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DateField } from '../../components/form/DateField';
import { MoneyField } from '../../components/form/MoneyField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { useMoveCase } from '../../hooks/useBrokerage';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import { describeAction } from '../../utils/describeCase';
import { orAbsent, typedWon, wonFrom } from '../../utils/typed';
import type { CaseSheetProps } from './sheetProps';

/** Moves a case one stage forward, with its date and facts. Open items are named, and do not block. */
export function AdvanceSheet({
  summary,
  quote,
  onClose,
}: CaseSheetProps & { quote?: Quote }): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = seoulDay(useNow());
  const moveCase = useMoveCase();
  const { id, stage: from, transaction, stageDates, plannedDates } = summary;
  const to = stepAfter(from) ?? from;
  const asks = factsOf({ from, to }, transaction);
  const openItems = itemsInHand(summary)
    .filter(({ isTicked }) => !isTicked)
    .map(({ item }) => t(`brokerage.tasks.${item}.name`));

  const form = useEntryForm({
    initial: {
      date: today,
      signedPriceKrw: typedWon(transaction.priceKrw),
      signedRentKrw: typedWon(transaction.monthlyRentKrw),
      balanceDate: (asks.balanceDate && plannedDates.registration) || '',
      note: '',
    },
    draftKey: `case.${id}.to.${to}`,
    schema: moveInput,
    toInput: (values) => ({
      from,
      to,
      date: values.date,
      // An emptied amount is refused here. Left out, it would quietly mean the deal's.
      signedPriceKrw: asks.signedPriceKrw ? (wonFrom(values.signedPriceKrw) ?? '') : undefined,
      signedRentKrw: asks.signedRentKrw ? (wonFrom(values.signedRentKrw) ?? '') : undefined,
      balanceDate: orAbsent(values.balanceDate),
      note: values.note,
    }),
    check: ({ date, balanceDate }) =>
      refusalOfMove(summary, { from, to, date, balanceDate: orAbsent(balanceDate) }, today),
    send: (move) => moveCase(id, move).then(onClose),
  });

  const typed = useWatch({ control: form.control, name: ['signedPriceKrw', 'signedRentKrw'] });

  function describeFee(): string {
    const [signedPriceKrw, signedRentKrw] = typed.map(wonFrom);
    const isValid = moveInput.safeParse({ from, to, signedPriceKrw, signedRentKrw }).success;
    const lacksRent = asks.signedRentKrw && !signedRentKrw;
    if (!quote || !isValid || !signedPriceKrw || lacksRent)
      return t('brokerage.advancing.fixesFee');
    const signed = { ...transaction, priceKrw: signedPriceKrw, monthlyRentKrw: signedRentKrw };
    const amount = words.won(quoteFor(signed, quote.sharePct).totalKrw);
    return t('brokerage.advancing.fixesFeeAt', { amount });
  }

  return (
    <Sheet
      title={describeAction('advance', summary, words)}
      detail={t(to === 'done' ? 'brokerage.advancing.final' : 'brokerage.advancing.detail')}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="date"
        label={t(
          to === 'contract' || to === 'done' ? `brokerage.plans.${to}` : 'brokerage.advancing.date',
        )}
        earliest={stageDates[from]}
        latest={today}
      />
      {asks.signedPriceKrw && (
        <MoneyField
          form={form}
          name="signedPriceKrw"
          label={t(`brokerage.advancing.${transaction.method === 'sale' ? 'price' : 'deposit'}`)}
          help={describeFee()}
        />
      )}
      {asks.signedRentKrw && (
        <MoneyField
          isSmall
          form={form}
          name="signedRentKrw"
          label={t('brokerage.advancing.rent')}
        />
      )}
      {asks.balanceDate && (
        <DateField
          form={form}
          name="balanceDate"
          label={t(`brokerage.plans.${shownStage('registration', transaction.method)}`)}
          isOptional={!plannedDates.registration}
          earliest={stageDates[from]}
        />
      )}
      <TextField
        multiline
        isOptional
        form={form}
        name="note"
        label={t('brokerage.advancing.note')}
      />
      {openItems.length > 0 && (
        <Notice icon="alert-outline">
          {t('brokerage.advancing.stillOpen', { items: openItems.join(', ') })}
        </Notice>
      )}
      <SubmitButton
        form={form}
        label={t(
          openItems.length > 0 ? 'brokerage.advancing.anyway' : 'brokerage.advancing.confirm',
        )}
      />
    </Sheet>
  );
}
