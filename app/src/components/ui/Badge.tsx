import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone, tones } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status or a fact. Put it in a `Row`, so that it keeps to its own width. */
export const Badge = memo(function Badge({ label, tone = 'plain', icon }: Props): ReactElement {
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text step="badge" color={ink}>
        {label}
      </Text>
    </View>
  );
});

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text step="badge" color="onPrimary" align="center">
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.tile,
  },
  count: {
    minWidth: 22,
    paddingHorizontal: 4,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.accentText,
  },
});
