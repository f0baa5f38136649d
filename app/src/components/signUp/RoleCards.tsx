import { MARKET_ROLES, type MarketRole } from '@naranhi/domain/accounts/roles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { IconDisc, type IconName } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Tick } from '../ui/Toggles';
import { Touchable } from '../ui/Touchable';

const ROLE_ICONS: Record<MarketRole, IconName> = {
  consumer: 'account-outline',
  agent: 'home-city-outline',
  phone_seller: 'storefront-outline',
  provider: 'truck-outline',
};

interface Props {
  label: string;
  value: MarketRole;
  onChange(role: MarketRole): void;
}

export function RoleCards({ label, value: chosen, onChange }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Stack role="radiogroup" aria-label={label} gap={10}>
      {MARKET_ROLES.map((role) => (
        <Touchable
          key={role}
          role="radio"
          aria-label={t(`market.roles.${role}`)}
          accessibilityHint={t(`signUp.roleDetails.${role}`)}
          aria-checked={role === chosen}
          onPress={() => onChange(role)}
          style={[styles.card, role === chosen && styles.chosen]}
        >
          <Row gap={10}>
            <Tick isOn={role === chosen} />
            <Stack grow gap={2}>
              <Text step="cardTitle">{t(`market.roles.${role}`)}</Text>
              <Text step="caption" color="secondary">
                {t(`signUp.roleDetails.${role}`)}
              </Text>
            </Stack>
            <IconDisc
              name={ROLE_ICONS[role]}
              size={48}
              tone={role === chosen ? 'primary' : 'ended'}
            />
          </Row>
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 84,
    padding: 12,
    borderRadius: radius.panel,
    borderWidth: 2,
    borderColor: colors.panel,
    backgroundColor: colors.panel,
  },
  chosen: { borderColor: colors.primary },
});
