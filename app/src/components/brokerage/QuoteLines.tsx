import type { Quote } from '@naranhi/domain/brokerage/quote';
import { isAtCeiling, VAT_PCT } from '@naranhi/domain/fees/fees';
import type { Method } from '@naranhi/domain/requests/apartment';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/Facts';
import { LargeAmount } from '../ui/LargeAmount';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  quote: Quote;
  method: Method;
  isFixed?: boolean;
}

/** The platform's fee above its arithmetic. */
export function QuoteLines({ quote, method, isFixed }: Props): ReactElement {
  const { t, won } = useWords();
  const { legal, sharePct } = quote;
  const maximum = isAtCeiling(legal) ? 'ceiling' : 'maximum';
  const basis = method === 'monthly' ? 'rentBasis' : 'basis';

  return (
    <>
      <Card look="highlight">
        <Text step="capitals" color="onHighlight">
          {t('brokerage.quote.total')}
        </Text>
        <LargeAmount amount={won(quote.totalKrw)} />
        <Text step="strong" color="onHighlight">
          {sharePct === 50 ? t('brokerage.quote.half') : t('brokerage.quote.share', { sharePct })}
        </Text>
      </Card>
      <Stack gap={8}>
        <FactRow
          label={t(`brokerage.quote.${maximum}`, { rate: legal.ratePct })}
          value={won(legal.feeKrw)}
        />
        <FactRow label={t('brokerage.quote.discount')} value={won(-quote.discountKrw)} />
        <FactRow label={t('brokerage.quote.vat', { rate: VAT_PCT })} value={won(quote.vatKrw)} />
        <Text step="caption">
          {t(`brokerage.quote.${basis}`, { amount: won(legal.amountKrw) })}{' '}
          {t(isFixed ? 'brokerage.quote.fixed' : 'brokerage.quote.estimated')}
        </Text>
      </Stack>
    </>
  );
}
