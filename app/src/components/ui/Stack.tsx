import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors } from '../../theme/colors';

interface Props extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 12, align, grow, style, ...props }: Props): ReactElement {
  return <View style={[{ gap, alignItems: align }, grow && styles.grow, style]} {...props} />;
}

interface RowProps extends Props {
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

/** Children side by side. */
export function Row({
  gap = 8,
  align = 'center',
  grow,
  spread,
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap, alignItems: align },
        grow && styles.grow,
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.field },
});
