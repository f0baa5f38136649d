import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Color, colors, type Tone, tones } from '../../theme/colors';
import { radius } from '../../theme/shape';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: screen readers skip it, so its meaning must be in a text or a label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'primary',
}: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
});

interface IconDiscProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A rounded square, as on cards. */
  tile?: boolean;
}

export const IconDisc = memo(function IconDisc({
  name,
  size = 40,
  tone = 'soft',
  tile,
}: IconDiscProps): ReactElement {
  const { fill, ink } = tones[tone];
  const shape = { width: size, height: size, borderRadius: tile ? size / 4 : radius.pill };
  return (
    <View style={[styles.disc, shape, { backgroundColor: colors[fill] }]}>
      <Icon name={name} size={size / 2} color={ink} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
