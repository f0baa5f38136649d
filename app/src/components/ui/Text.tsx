import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { type Color, colors } from '../../theme/colors';
import { type TypeStep, typeSteps } from '../../theme/type';
import { keepWordsWhole } from '../../utils/keepWordsWhole';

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
  children,
  ...props
}: Props): ReactElement {
  // What can be copied, or is read aloud, stays as it was written.
  const written = props.selectable ? undefined : plainTextOf(children);
  const drawn = written && keepWordsWhole(written);
  return (
    <NativeText
      aria-label={drawn === written ? undefined : written}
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
    >
      {drawn ?? children}
    </NativeText>
  );
});

function plainTextOf(children: ReactNode): string | undefined {
  const parts = [children].flat();
  const isPlain = parts.every((part) => typeof part === 'string' || typeof part === 'number');
  return isPlain ? parts.join('') : undefined;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
});
