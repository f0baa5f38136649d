import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { numberFrom } from '../../../utils/typed';
import { Field } from '../../form/Field';
import { Input } from '../../form/Input';
import { Chips } from '../../ui/Chips';

// A flat's 평 counts its share of halls and stairs, which differs by complex. So these pairs are
// customary, and 평 is never converted: 34평 by arithmetic would be 112 m².
const USUAL_SIZES = [
  { area: 59, pyeong: 25 },
  { area: 74, pyeong: 30 },
  { area: 84, pyeong: 34 },
  { area: 114, pyeong: 43 },
];

const IN_PYEONG = /평|py/i;
// A number pad has no key for 평, and few flats are 20 to 39 m².
const LIKELY_PYEONG = /^[23]\d$/;

export function AreaField({ form, label }: { form: RequestForm; label: string }): ReactElement {
  const { t } = useWords();
  const { field, fieldState } = useController({ control: form.control, name: 'area' });
  const typed = field.value;
  const wrongUnit = IN_PYEONG.test(typed) ? t('requests.areaInPyeong') : undefined;
  const help = LIKELY_PYEONG.test(typed)
    ? t('requests.mayBePyeong', { typed })
    : t('requests.areaHelp');

  return (
    <Field form={form} name="area" label={label} help={wrongUnit ?? help} errorWording={wrongUnit}>
      <Chips
        label={t('requests.usualAreas')}
        choices={USUAL_SIZES.map((size) => ({
          value: size.area,
          label: t('requests.usualArea', size),
        }))}
        value={numberFrom(typed)}
        onChange={(area) => field.onChange(String(area))}
      />
      <Input
        label={label}
        unit="m²"
        inputMode="decimal"
        maxLength={10}
        value={typed}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
