import { refusalOfPlan } from '@naranhi/domain/brokerage/plan';
import { PLANNED_STEPS, type PlannedDates, plannedDates } from '@naranhi/domain/brokerage/progress';
import { shownStage } from '@naranhi/domain/brokerage/stages';
import type { ReactElement } from 'react';

import { DateField } from '../../components/form/DateField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Sheet } from '../../components/ui/Sheet';
import { usePlanDates } from '../../hooks/useBrokerage';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useWords } from '../../i18n/words';
import { orAbsent } from '../../utils/typed';
import type { CaseSheetProps } from './sheetProps';

export function PlanSheet({ summary, onClose }: CaseSheetProps): ReactElement {
  const { t } = useWords();
  const planDates = usePlanDates();
  const steps = PLANNED_STEPS.filter((step) => step !== 'contract' || summary.stage === 'visit');
  // It keeps no draft, which could bring back dates that have been changed since.
  const form = useEntryForm({
    initial: { contract: '', registration: '', done: '', ...summary.plannedDates },
    schema: plannedDates,
    toInput: planOf,
    check: (values) => refusalOfPlan(summary, planOf(values)),
    send: (plan) => planDates(summary.id, plan).then(onClose),
  });

  return (
    <Sheet
      title={t('brokerage.actions.plan')}
      detail={t('brokerage.planning.detail')}
      onClose={onClose}
    >
      {steps.map((step) => (
        <DateField
          key={step}
          isOptional
          form={form}
          name={step}
          label={t(`brokerage.plans.${shownStage(step, summary.transaction.method)}`)}
          help={step === 'registration' ? t('brokerage.planning.setsDeadlines') : undefined}
          earliest={summary.stageDates.visit}
        />
      ))}
      <SubmitButton form={form} label={t('brokerage.planning.confirm')} />
    </Sheet>
  );
}

function planOf({ contract, registration, done }: PlannedDates): PlannedDates {
  return {
    contract: orAbsent(contract),
    registration: orAbsent(registration),
    done: orAbsent(done),
  };
}
