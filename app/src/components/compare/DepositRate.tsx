import { DEPOSIT_RATE_PCT } from '@naranhi/domain/comparing/apartmentCost';
import { rentTies } from '@naranhi/domain/comparing/rentTies';
import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Divider, Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface TiesProps {
  request: RequestTerms;
  offers: Offer[];
}

interface Props extends TiesProps {
  ratePct: number;
  onChange(ratePct: number): void;
}

/** The rate at which deposits count as rent, and the rates at which the best offer changes. */
export function DepositRate({ request, offers, ratePct, onChange }: Props): ReactElement {
  const { t } = useWords();
  const { min, max, step } = DEPOSIT_RATE_PCT;
  return (
    <Card style={styles.card}>
      <Row gap={4}>
        <Stack grow gap={0}>
          <Text step="strong">{t('compare.rate.label')}</Text>
          <Text step="caption">{t('compare.rate.hint')}</Text>
        </Stack>
        <IconButton
          icon="minus"
          tone="soft"
          label={t('compare.rate.lower')}
          disabled={ratePct <= min}
          onPress={() => onChange(ratePct - step)}
        />
        <Text aria-live="polite" step="subhead" align="center" style={styles.rate}>
          {`${ratePct}%`}
        </Text>
        <IconButton
          icon="plus"
          tone="soft"
          label={t('compare.rate.raise')}
          disabled={ratePct >= max}
          onPress={() => onChange(ratePct + step)}
        />
      </Row>
      <Divider />
      <Ties request={request} offers={offers} />
    </Card>
  );
}

const Ties = memo(function Ties({ request, offers }: TiesProps): ReactElement {
  const { t, alias } = useWords();
  const ties = rentTies(request, offers);
  return (
    <>
      {ties.length === 0 && <Text step="caption">{t('compare.rate.noTie', DEPOSIT_RATE_PCT)}</Text>}
      {ties.map(({ ratePct: rate, betterBelow, betterAbove }) => (
        <Row accessible wrap key={betterBelow.id + betterAbove.id} gap={10}>
          <Badge tone="info" label={t('compare.rate.tie', { rate })} />
          <Text step="caption" color="secondary">
            {t('compare.rate.eitherSide', {
              below: alias(betterBelow.alias),
              above: alias(betterAbove.alias),
            })}
          </Text>
        </Row>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: 8, marginBottom: 4, padding: 12 },
  rate: { minWidth: 56 },
});
