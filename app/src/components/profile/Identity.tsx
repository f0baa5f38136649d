import type { Account } from '@naranhi/domain/accounts/account';
import { formatPhone } from '@naranhi/domain/accounts/contact';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius, shadows } from '../../theme/shape';
import { describeRole } from '../../utils/describeRole';
import { Badge } from '../ui/Badge';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  account: Account;
  /** Badges, shown under the number. */
  children: ReactNode;
}

export function Identity({ account, children }: Props): ReactElement {
  const words = useWords();
  const [initial] = Array.from(account.displayName.toUpperCase());
  return (
    <Stack gap={4} align="center">
      <View aria-hidden style={styles.avatar}>
        <Text step="display" allowFontScaling={false}>
          {initial}
        </Text>
      </View>
      <Row style={styles.role}>
        <Badge tone="accent" label={describeRole(words, account)} />
      </Row>
      <Text role="heading" step="pageTitle" align="center">
        {account.displayName}
      </Text>
      <Row wrap gap={10} style={styles.details}>
        <Text step="input" color="secondary">
          {formatPhone(account.phone)}
        </Text>
        {children}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.field,
    boxShadow: shadows.section,
  },
  role: { marginTop: -18, marginBottom: 4 },
  details: { justifyContent: 'center' },
});
