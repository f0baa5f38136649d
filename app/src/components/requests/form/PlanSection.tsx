import {
  type Carrier,
  CARRIERS,
  isOnACarrier,
  SUBSCRIPTIONS,
} from '@naranhi/domain/requests/phone';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { carriersToPrefer } from '../../../utils/requestValues';
import { orAbsent } from '../../../utils/typed';
import { ChipsField } from '../../form/ChoiceFields';
import { FormSection } from '../../form/Form';
import type { Choice } from '../../ui/Chips';

export function PlanSection({ form }: { form: RequestForm }): ReactElement {
  const { t } = useWords();
  const [subscription, currentCarrier] = useWatch({
    control: form.control,
    name: ['subscription', 'currentCarrier'],
  });
  const preferable = carriersToPrefer({ subscription, currentCarrier });
  const choiceOf = (value: Carrier): Choice<Carrier> => ({
    value,
    label: t(`market.carriers.${value}`),
  });

  return (
    <FormSection title={t('requests.sections.plan')}>
      <ChipsField
        form={form}
        name="subscription"
        label={t('requests.subscription')}
        help={subscription ? t(`requests.subscriptionHelp.${subscription}`) : undefined}
        choices={SUBSCRIPTIONS.map((value) => ({
          value,
          label: t(`market.subscriptions.${value}`),
        }))}
      />
      {isOnACarrier(orAbsent(subscription)) && (
        <ChipsField
          form={form}
          name="currentCarrier"
          label={t('requests.currentCarrier')}
          choices={CARRIERS.map(choiceOf)}
        />
      )}
      {preferable.length > 0 && (
        <ChipsField
          isOptional
          form={form}
          name="preferredCarrier"
          label={t('requests.preferredCarrier')}
          choices={preferable.map(choiceOf)}
        />
      )}
    </FormSection>
  );
}
