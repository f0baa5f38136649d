import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { FormSection } from '../../form/Form';
import { AreaField } from './AreaField';
import { MethodField } from './MethodField';
import { PriceField } from './PriceField';
import { RegionSection } from './RegionSection';
import { RequestDateField } from './RequestDateField';

export function FindSections({ form }: { form: RequestForm }): ReactElement {
  const { t } = useWords();
  const method = useWatch({ control: form.control, name: 'method' }) ?? 'sale';

  return (
    <>
      <RegionSection form={form} />
      <FormSection title={t('requests.sections.terms')}>
        <MethodField form={form} />
        <PriceField form={form} name="lowestPrice" label={t(`requests.lowestPrices.${method}`)} />
        <PriceField form={form} name="price" label={t(`requests.highestPrices.${method}`)} />
        {method === 'monthly' && (
          <>
            <PriceField
              form={form}
              name="preferredDeposit"
              label={t('requests.preferredDeposit')}
            />
            <PriceField form={form} name="rent" label={t('requests.highestRent')} />
          </>
        )}
      </FormSection>
      <FormSection title={t('requests.sections.moveIn')}>
        <RequestDateField form={form} label={t('requests.dates.apt_find')} />
        <AreaField form={form} label={t('requests.areas.apt_find')} />
      </FormSection>
    </>
  );
}
