import { METHODS } from '@naranhi/domain/requests/apartment';
import type { ReactElement } from 'react';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { PickerField } from '../../form/PickerField';

export function MethodField({ form }: { form: RequestForm }): ReactElement {
  const { t } = useWords();
  return (
    <PickerField
      form={form}
      name="method"
      label={t('requests.method')}
      choices={METHODS.map((value) => ({ value, label: t(`market.methods.${value}`) }))}
    />
  );
}
