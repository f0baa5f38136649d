import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { Field } from '../../form/Field';
import { PlacePicker } from '../../places/PlacePicker';

interface Props {
  form: RequestForm;
  radiusKm?: number;
}

export function PlaceField({ form, radiusKm }: Props): ReactElement {
  const { t } = useWords();
  const { field, fieldState } = useController({ control: form.control, name: 'place' });
  const place = field.value;

  // The picker has several controls, so "This is required" would not say which.
  function whatIsMissing(): string | undefined {
    if (place === null) return t('requests.placeNeeded');
    return fieldState.error?.type === 'required' ? t('requests.nameNeeded') : undefined;
  }

  return (
    <Field form={form} name="place" errorWording={whatIsMissing()}>
      <PlacePicker
        purpose={form.category === 'apt_sell' ? 'sell' : 'find'}
        place={place}
        radiusKm={radiusKm}
        onChange={field.onChange}
      />
    </Field>
  );
}
