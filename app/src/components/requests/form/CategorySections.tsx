import type { ReactElement } from 'react';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { FormSection } from '../../form/Form';
import { DeviceSection } from './DeviceSection';
import { FindSections } from './FindSections';
import { NotesField } from './NotesField';
import { NotesSection } from './NotesSection';
import { PlanSection } from './PlanSection';
import { RequestDateField } from './RequestDateField';
import { SellSections } from './SellSections';

/** The fields of the form's category. */
export function CategorySections({ form }: { form: RequestForm }): ReactElement {
  const { t } = useWords();
  switch (form.category) {
    case 'apt_sell':
      return (
        <>
          <SellSections form={form} />
          <NotesSection form={form} />
        </>
      );
    case 'apt_find':
      return (
        <>
          <FindSections form={form} />
          <NotesSection form={form} />
        </>
      );
    case 'phone':
      return (
        <>
          <DeviceSection form={form} />
          <PlanSection form={form} />
          <NotesSection form={form} />
        </>
      );
    case 'internet':
    case 'moving':
      return (
        <FormSection title={t('requests.sections.service')}>
          <NotesField form={form} label={t('requests.conditions')} />
          <RequestDateField form={form} label={t(`requests.dates.${form.category}`)} />
        </FormSection>
      );
  }
}
