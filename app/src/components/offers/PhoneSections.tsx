import { CARRIERS, carriersOpenTo, type PhoneFields } from '@naranhi/domain/requests/phone';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useWords } from '../../i18n/words';
import { ChipsField, SwitchField } from '../form/ChoiceFields';
import { FormSection } from '../form/Form';
import { MoneyField } from '../form/MoneyField';
import { TextField } from '../form/TextField';
import { Divider } from '../ui/Stack';
import { MonthsField } from './MonthsField';
import type { OfferEntry } from './offerValues';

export function PhoneSections({
  form,
  phone,
}: {
  form: OfferEntry;
  phone: PhoneFields;
}): ReactElement {
  const { t } = useWords();
  const chosen = useWatch({ control: form.control, name: 'carrier' });
  // A carrier that an edit of the request ruled out stays on show, so that it can be cleared.
  const carriers = CARRIERS.filter((it) => it === chosen || carriersOpenTo(phone).includes(it));

  return (
    <>
      <FormSection title={t('offers.plan')}>
        <ChipsField
          isOptional
          form={form}
          name="carrier"
          label={t('offers.carrier')}
          choices={carriers.map((value) => ({ value, label: t(`market.carriers.${value}`) }))}
        />
        <TextField isOptional form={form} name="planName" label={t('offers.planName')} />
        <MonthsField
          isOptional
          form={form}
          name="instalmentMonths"
          label={t('offers.instalments')}
          help={t('offers.instalmentsHelp')}
        />
      </FormSection>
      <FormSection title={t('offers.conditions')}>
        <Condition form={form} name="requiredPlan" switchName="hasRequiredPlan" />
        <Divider />
        <Condition form={form} name="addOns" switchName="hasAddOns" />
      </FormSection>
    </>
  );
}

interface ConditionProps {
  form: OfferEntry;
  name: 'requiredPlan' | 'addOns';
  switchName: 'hasRequiredPlan' | 'hasAddOns';
}

function Condition({ form, name, switchName }: ConditionProps): ReactElement {
  const { t } = useWords();
  const applies = useWatch({ control: form.control, name: switchName });
  return (
    <>
      <SwitchField
        form={form}
        name={switchName}
        label={t(`offers.${name}.title`)}
        help={t(`offers.${name}.help`)}
      />
      {applies && (
        <>
          <MoneyField isSmall form={form} name={`${name}.feeKrw`} label={t(`offers.${name}.fee`)} />
          <MonthsField form={form} name={`${name}.months`} label={t(`offers.${name}.months`)} />
        </>
      )}
    </>
  );
}
