import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { IconDisc } from '../ui/Icon';
import { Text } from '../ui/Text';

const TINTS = [tones.info, tones.waiting, tones.success, tones.primary];

interface Props {
  /** Null for a deleted account. */
  nickname: string | null;
  size?: number;
}

/** A nickname's first letter, on a tint that stays the same so that a thread is easy to follow. */
export function Avatar({ nickname, size = 40 }: Props): ReactElement {
  if (nickname === null) return <IconDisc name="account-off-outline" size={size} tone="ended" />;

  const letters = [...nickname];
  const sum = letters.reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const { fill, ink } = TINTS[sum % TINTS.length] ?? tones.plain;
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      <Text step="strong" color={ink} allowFontScaling={false}>
        {letters[0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
