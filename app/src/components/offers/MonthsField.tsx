import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import type { FieldProps } from '../form/Field';
import { TextField } from '../form/TextField';
import type { OfferValues } from './offerValues';

export function MonthsField(props: FieldProps<OfferValues>): ReactElement {
  const { t } = useWords();
  return <TextField inputMode="numeric" unit={t('offers.monthsUnit')} {...props} />;
}
