import type { MarketRole } from '@naranhi/domain/accounts/roles';
import type { Offer } from '@naranhi/domain/offers/offer';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/words';
import type { TypeStep } from '../../theme/type';
import { Icon, IconDisc, type IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const ICONS: Record<MarketRole, IconName> = {
  consumer: 'account-outline',
  agent: 'account-tie-outline',
  phone_seller: 'storefront-outline',
  provider: 'toolbox-outline',
};

/** The role's icon and never initials, since the sender is masked. */
export function SenderAvatar({ offer, size }: { offer: Offer; size: number }): ReactElement {
  return <IconDisc name={ICONS[offer.offererRole]} size={size} tone="plain" />;
}

/** The alias, with a mark if the sender is a verified professional. */
export function SenderAlias({ offer, step }: { offer: Offer; step: TypeStep }): ReactElement {
  const { alias } = useWords();
  return (
    <Row gap={3} style={styles.alias}>
      <Text step={step}>{alias(offer.alias)}</Text>
      {offer.isVerified && <VerifiedMark />}
    </Row>
  );
}

const VerifiedMark = memo(function VerifiedMark(): ReactElement {
  const { t } = useWords();
  return (
    <View role="img" aria-label={t('market.verified')}>
      <Icon name="check-decagram" size={15} color="control" />
    </View>
  );
});

const styles = StyleSheet.create({
  alias: { flexShrink: 1 },
});
