import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useVoiceOver } from '../../hooks/useVoiceOver';
import { colors } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  /** A sentence. */
  children: ReactNode;
  icon?: IconName;
  /** Something just went wrong, as opposed to a rule that always holds. */
  isFailure?: boolean;
}

/** Says why something cannot be done, or what is about to happen. */
export function Notice({ children, icon, isFailure }: Props): ReactElement {
  useVoiceOver(isFailure && typeof children === 'string' ? children : undefined);
  return (
    <Row
      role={isFailure ? 'alert' : undefined}
      aria-live="polite"
      gap={10}
      align="flex-start"
      style={[styles.notice, isFailure && styles.failure]}
    >
      <Icon
        name={icon ?? (isFailure ? 'alert-circle-outline' : 'information-outline')}
        size={18}
        color={isFailure ? 'danger' : 'accentText'}
      />
      <Text grow step="small" color={isFailure ? 'danger' : 'secondary'} style={styles.sentence}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 14,
    backgroundColor: colors.notice,
  },
  failure: { backgroundColor: colors.dangerSoft },
  sentence: { fontWeight: '500' },
});
