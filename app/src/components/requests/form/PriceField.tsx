import { MAN } from '@naranhi/domain/common/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { wonFrom } from '../../../utils/typed';
import { MoneyField } from '../../form/MoneyField';

interface Props {
  form: RequestForm;
  name: 'lowestPrice' | 'price' | 'preferredDeposit' | 'rent';
  label: string;
}

/** Flats are quoted in 만 without saying so ("5천에 150"), so a tiny amount gets a reminder. */
export function PriceField(props: Props): ReactElement {
  const { t } = useWords();
  const amount = wonFrom(useWatch({ control: props.form.control, name: props.name }));
  const smallestUsual = props.name === 'rent' ? MAN : 100 * MAN;
  const isTiny = amount !== undefined && amount < smallestUsual;
  return <MoneyField {...props} help={isTiny ? t('requests.inWon') : undefined} />;
}
