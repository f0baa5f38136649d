import type { Day } from '@naranhi/domain/common/time';
import { MAX_MESSAGE_LENGTH, MAX_VISIT_TIMES, TIMES_OF_DAY } from '@naranhi/domain/offers/offer';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';

import { useWords } from '../../i18n/words';
import { DateField } from '../form/DateField';
import { FormSection } from '../form/Form';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { Stack } from '../ui/Stack';
import type { OfferEntry } from './offerValues';

interface Props {
  form: OfferEntry;
  today: Day;
}

export function ConsultationSection({ form, today }: Props): ReactElement {
  const { t } = useWords();
  const visits = useFieldArray({ control: form.control, name: 'visitTimes' });

  return (
    <FormSection title={t('offers.consultation')}>
      <TextField
        isOptional
        multiline
        form={form}
        name="consultNotes"
        label={t('offers.consultNotes')}
        placeholder={t('offers.consultNotesExample')}
        countsTo={MAX_MESSAGE_LENGTH}
      />
      {visits.fields.map(({ id }, index) => (
        <VisitTime
          key={id}
          form={form}
          today={today}
          index={index}
          onRemove={() => visits.remove(index)}
        />
      ))}
      {visits.fields.length < MAX_VISIT_TIMES && (
        <Button
          look="outlined"
          size="small"
          icon="calendar-plus"
          label={t('offers.addVisit')}
          onPress={() => visits.append({ date: '', time: 'afternoon' }, { shouldFocus: false })}
        />
      )}
    </FormSection>
  );
}

function VisitTime({
  form,
  today,
  index,
  onRemove,
}: Props & { index: number; onRemove(): void }): ReactElement {
  const { t } = useWords();
  const { field: time } = useController({
    control: form.control,
    name: `visitTimes.${index}.time`,
  });
  const label = t('offers.visit', { number: index + 1 });

  return (
    <Stack gap={4}>
      <DateField
        form={form}
        name={`visitTimes.${index}.date`}
        label={label}
        earliest={today}
        onRemove={onRemove}
      />
      <Chips
        label={label}
        choices={TIMES_OF_DAY.map((value) => ({ value, label: t(`market.timesOfDay.${value}`) }))}
        value={time.value}
        onChange={time.onChange}
      />
    </Stack>
  );
}
