import { legalMaximum } from '@naranhi/domain/fees/fees';
import type { Method } from '@naranhi/domain/requests/apartment';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useWords } from '../../i18n/words';
import { wonFrom } from '../../utils/typed';
import { describeLimit } from '../compare/wording/apartmentFacts';
import { TextField } from '../form/TextField';
import type { OfferEntry } from './offerValues';

interface Props {
  form: OfferEntry;
  method: Method;
  capPct: number;
}

/** Its help gives the cap, and the law's limit too as soon as there is a price to work it out from. */
export function CommissionField({ form, method, capPct: cap }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const typed = useWatch({ control: form.control, name: ['priceKrw', 'monthlyRentKrw'] });
  const [priceKrw, monthlyRentKrw] = typed.map(wonFrom);

  function help(): string {
    const lacksRent = method === 'monthly' && !monthlyRentKrw;
    if (!priceKrw || lacksRent) return t('offers.commissionCap', { cap });
    const limit = describeLimit(legalMaximum({ method, priceKrw, monthlyRentKrw }), words);
    return t('offers.commissionLimit', { cap, limit });
  }

  return (
    <TextField
      form={form}
      name="commissionPct"
      label={t('offers.commission')}
      help={help()}
      inputMode="decimal"
      unit="%"
    />
  );
}
