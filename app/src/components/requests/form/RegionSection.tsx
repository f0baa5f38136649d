import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { ChipsField } from '../../form/ChoiceFields';
import { FormSection } from '../../form/Form';
import { PlaceField } from './PlaceField';

const USUAL_RADII_KM = [0.5, 1, 2, 3, 5, 10];

export function RegionSection({ form }: { form: RequestForm }): ReactElement {
  const { t } = useWords();
  const radiusKm = useWatch({ control: form.control, name: 'radiusKm' });
  // The API takes any radius, so a request that is being edited may bring its own.
  const radii = [...new Set([...USUAL_RADII_KM, radiusKm])].sort((a, b) => a - b);

  return (
    <FormSection title={t('requests.sections.region')}>
      <PlaceField form={form} radiusKm={radiusKm} />
      <ChipsField
        form={form}
        name="radiusKm"
        label={t('requests.radius')}
        choices={radii.map((km) => ({ value: km, label: t('requests.kilometres', { km }) }))}
      />
    </FormSection>
  );
}
