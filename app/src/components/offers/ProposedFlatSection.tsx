import type { Day } from '@naranhi/domain/common/time';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useWords } from '../../i18n/words';
import { SwitchField } from '../form/ChoiceFields';
import { DateField } from '../form/DateField';
import { FormSection } from '../form/Form';
import { TextField } from '../form/TextField';
import { Row, Stack } from '../ui/Stack';
import type { OfferEntry } from './offerValues';

export function ProposedFlatSection({
  form,
  today,
}: {
  form: OfferEntry;
  today: Day;
}): ReactElement {
  const { t } = useWords();
  const hasProposedFlat = useWatch({ control: form.control, name: 'hasProposedFlat' });

  return (
    <FormSection title={t('offers.flat.title')}>
      <SwitchField
        form={form}
        name="hasProposedFlat"
        label={t('offers.flat.propose')}
        help={t('offers.flat.help')}
      />
      {hasProposedFlat && (
        <>
          <TextField form={form} name="proposedFlat.complexName" label={t('offers.flat.complex')} />
          <Row gap={12} align="flex-start">
            <Stack grow>
              <TextField
                form={form}
                name="proposedFlat.areaM2"
                label={t('offers.flat.area')}
                inputMode="decimal"
                unit="m²"
              />
            </Stack>
            <Stack grow>
              <TextField
                form={form}
                name="proposedFlat.floor"
                label={t('offers.flat.floor')}
                inputMode="numeric"
              />
            </Stack>
          </Row>
          <DateField
            form={form}
            name="proposedFlat.availableDate"
            label={t('offers.flat.availableDate')}
            earliest={today}
          />
        </>
      )}
    </FormSection>
  );
}
