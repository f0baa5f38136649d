import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  text: string;
  isMine: boolean;
  /** What goes under it: the time, or why it has none. */
  children: ReactNode;
}

/** One message in a thread. */
export function Bubble({ text, isMine, children }: Props): ReactElement {
  return (
    <Stack gap={4} align={isMine ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, isMine ? styles.mine : styles.theirs]}>
        <Text selectable color={isMine ? 'onPrimary' : 'text'}>
          {text}
        </Text>
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '86%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18 },
  mine: { borderBottomRightRadius: 4, backgroundColor: colors.primary },
  theirs: { borderTopLeftRadius: 4, backgroundColor: colors.inset },
});
