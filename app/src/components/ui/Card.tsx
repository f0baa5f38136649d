import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '../../theme/colors';
import { radius, shadows } from '../../theme/shape';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** `raised` for list rows, `flat` for panels, `hero` for the navy block that anchors a screen. */
  look?: 'raised' | 'flat' | 'hero' | 'highlight';
  /** A card that can be pressed holds no other control: a screen reader could not reach it. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, look = 'raised', onPress, style }: Props): ReactElement {
  const cardStyle = [styles.card, styles[look], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, borderRadius: radius.card },
  raised: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.field,
    boxShadow: shadows.card,
  },
  flat: { backgroundColor: colors.panel, borderRadius: radius.panel },
  hero: { backgroundColor: colors.primary, borderRadius: radius.panel, padding: 20, gap: 8 },
  highlight: { backgroundColor: colors.highlight, padding: 18, gap: 2 },
});
