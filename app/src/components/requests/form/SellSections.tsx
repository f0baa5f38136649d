import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { FormSection } from '../../form/Form';
import { TextField } from '../../form/TextField';
import { AreaField } from './AreaField';
import { MethodField } from './MethodField';
import { PlaceField } from './PlaceField';
import { PriceField } from './PriceField';
import { RequestDateField } from './RequestDateField';

// A basement floor needs the minus sign, which the number pad of iOS lacks.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function SellSections({ form }: { form: RequestForm }): ReactElement {
  const { t } = useWords();
  const method = useWatch({ control: form.control, name: 'method' }) ?? 'sale';

  return (
    <>
      <FormSection title={t('requests.sections.place')}>
        <PlaceField form={form} />
      </FormSection>
      <FormSection title={t('requests.sections.home')}>
        <AreaField form={form} label={t('requests.areas.apt_sell')} />
        <TextField
          isOptional
          form={form}
          name="floor"
          label={t('requests.floor')}
          keyboardType={SIGNED_KEYPAD}
        />
      </FormSection>
      <FormSection title={t('requests.sections.terms')}>
        <MethodField form={form} />
        <PriceField form={form} name="price" label={t(`requests.askingPrices.${method}`)} />
        {method === 'monthly' && <PriceField form={form} name="rent" label={t('requests.rent')} />}
        <RequestDateField form={form} label={t('requests.dates.apt_sell')} />
      </FormSection>
    </>
  );
}
