import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { type Color, colors } from '../../theme/colors';
import { type TypeStep, typeSteps } from '../../theme/type';

interface Props extends TextProps {
  step?: TypeStep;
  color?: Color;
  align?: 'center' | 'right';
  /** Takes the room that is left in a row, and wraps there. */
  grow?: boolean;
}

/** Memoised, as icons and badges are: a redraw leaves most of them as they were. */
export const Text = memo(function Text({
  step = 'body',
  color,
  align,
  grow,
  style,
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles.text,
        typeSteps[step],
        color && { color: colors[color] },
        align && { textAlign: align },
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
});
