import type { Allowance, Tier } from '@naranhi/domain/membership/tiers';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords, type Words } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  tier: Tier;
  allowance: Allowance;
  brokerageSharePct: number;
  isCurrent: boolean;
}

export function TierCard(props: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const isPlus = props.tier === 'plus';
  return (
    <Card look="flat" style={[styles.card, isPlus && styles.plus]}>
      <Row>
        {isPlus && <Icon name="crown" size={18} color="accentText" />}
        <Text grow role="heading" step="section">
          {t(`market.tiers.${props.tier}`)}
        </Text>
        {props.isCurrent && (
          <Badge tone={isPlus ? 'waiting' : 'plain'} label={t('membership.current')} />
        )}
      </Row>
      {benefitsOf(props, words).map((benefit) => (
        <Row key={benefit} align="flex-start">
          <Icon name="check-circle" size={18} color="control" />
          <Text grow>{benefit}</Text>
        </Row>
      ))}
    </Card>
  );
}

function benefitsOf({ tier, allowance, brokerageSharePct }: Props, { t }: Words): string[] {
  const { openRequestLimit: limit, autoRepost } = allowance;
  const allowed = [
    limit === null ? t('membership.allows.noCap') : t('membership.allows.cap', { count: limit }),
    ...(autoRepost ? [t('membership.allows.autoRepost')] : []),
  ];
  if (tier === 'plus') return [t('membership.allows.allOfFree'), ...allowed];
  return [
    ...allowed,
    t('membership.allows.comparing'),
    t('membership.allows.brokerage', { share: brokerageSharePct }),
  ];
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: 18, borderWidth: 2, borderColor: colors.panel },
  plus: { backgroundColor: colors.card, borderColor: colors.accent },
});
