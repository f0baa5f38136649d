import { CAPACITIES_GB } from '@naranhi/domain/requests/phone';
import { suggestModels } from '@naranhi/domain/requests/phoneModels';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { describeCapacity } from '../../../utils/describeRequest';
import { FormSection } from '../../form/Form';
import { PickerField } from '../../form/PickerField';
import { TextField } from '../../form/TextField';
import { Chips } from '../../ui/Chips';
import { Stack } from '../../ui/Stack';

export function DeviceSection({ form }: { form: RequestForm }): ReactElement {
  const { t } = useWords();
  const { field: model } = useController({ control: form.control, name: 'model' });

  return (
    <FormSection title={t('requests.sections.device')}>
      <Stack gap={4}>
        <TextField
          form={form}
          name="model"
          label={t('requests.model')}
          placeholder={t('requests.modelExample')}
          autoCorrect={false}
        />
        <Chips
          label={t('requests.suggestedModels')}
          choices={suggestModels(model.value).map((value) => ({ value, label: value }))}
          value={model.value}
          onChange={model.onChange}
        />
      </Stack>
      <PickerField
        form={form}
        name="capacityGb"
        label={t('requests.capacity')}
        choices={CAPACITIES_GB.map((value) => ({ value, label: describeCapacity(value) }))}
      />
    </FormSection>
  );
}
