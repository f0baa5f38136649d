import type { ReactElement } from 'react';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { SwitchField } from '../../form/ChoiceFields';
import { FormSection } from '../../form/Form';
import { NotesField } from './NotesField';

export function NotesSection({ form }: { form: RequestForm }): ReactElement {
  const { t } = useWords();
  const { category } = form;
  return (
    <FormSection title={t('requests.sections.notes')}>
      <NotesField isOptional form={form} label={t('requests.notes')} />
      {(category === 'apt_sell' || category === 'apt_find') && (
        <SwitchField
          form={form}
          name="directVisible"
          label={t('requests.direct')}
          help={t(`requests.directHelp.${category}`)}
        />
      )}
    </FormSection>
  );
}
