import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Color } from '../../theme/colors';
import { Text } from './Text';

/** How many characters of the larger size fit across a card on a small phone. */
const ROOM = 14;

interface Props {
  amount: string;
  color?: Color;
}

/** The amount that a card is about. It is set smaller where it would otherwise break in two. */
export function LargeAmount({ amount, color }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Text step={amount.length * fontScale > ROOM ? 'section' : 'pageTitle'} color={color}>
      {amount}
    </Text>
  );
}
