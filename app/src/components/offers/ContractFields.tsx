import { contractTerms } from '@naranhi/domain/offers/offer';
import { contractTotal } from '@naranhi/domain/offers/terms';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useWords } from '../../i18n/words';
import { numberFrom, wonFrom } from '../../utils/typed';
import { MoneyField } from '../form/MoneyField';
import { Card } from '../ui/Card';
import { LargeAmount } from '../ui/LargeAmount';
import { Text } from '../ui/Text';
import { MonthsField } from './MonthsField';
import type { OfferEntry } from './offerValues';

export function ContractFields({ form }: { form: OfferEntry }): ReactElement {
  const { t } = useWords();
  return (
    <>
      <MoneyField isSmall form={form} name="monthlyFeeKrw" label={t('offers.monthlyFee')} />
      <MonthsField form={form} name="contractMonths" label={t('offers.contractMonths')} />
      <Card look="highlight">
        <Text step="capitals" color="onHighlight">
          {t('offers.total')}
        </Text>
        <LiveTotal form={form} />
      </Card>
    </>
  );
}

function LiveTotal({ form }: { form: OfferEntry }): ReactElement {
  const { t, won } = useWords();
  const [price, fee, months] = useWatch({
    control: form.control,
    name: ['priceKrw', 'monthlyFeeKrw', 'contractMonths'],
  });
  const { data: contract } = contractTerms.safeParse({
    priceKrw: wonFrom(price),
    monthlyFeeKrw: wonFrom(fee),
    contractMonths: numberFrom(months),
  });
  if (!contract) {
    return (
      <Text step="small" color="onHighlight">
        {t('offers.totalHelp')}
      </Text>
    );
  }

  const { priceKrw, monthlyFeeKrw, contractMonths } = contract;
  return (
    <>
      <View aria-live="polite">
        <LargeAmount amount={won(contractTotal(priceKrw, monthlyFeeKrw, contractMonths))} />
      </View>
      <Text step="small" color="onHighlight">
        {won(priceKrw)} + {won(monthlyFeeKrw)} × {contractMonths}
      </Text>
    </>
  );
}
