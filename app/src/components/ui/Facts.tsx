import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Card } from './Card';
import { Row } from './Stack';
import { Text } from './Text';

/** A label on the left and its value on the right. The label wraps first, so an amount is whole. */
export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row gap={12} align="flex-start">
      <Text grow color="secondary">
        {label}
      </Text>
      <Text step="strong" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

interface FigureTileProps {
  label: string;
  figure: number | string;
  needsAttention?: boolean;
  onPress?(): void;
}

/** A count on a dashboard. Put two or three in a `Row`. */
export function FigureTile({
  label,
  figure,
  needsAttention,
  onPress,
}: FigureTileProps): ReactElement {
  return (
    <Card look={needsAttention ? 'highlight' : 'flat'} onPress={onPress} style={styles.tile}>
      <Text step="capitals" color={needsAttention ? 'onHighlight' : 'secondary'}>
        {label}
      </Text>
      <Text step="figure">{figure}</Text>
    </Card>
  );
}

/** Somebody's own words. */
export function NoteBox({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Text color="secondary">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '68%' },
  tile: { flex: 1, alignSelf: 'stretch', gap: 2, padding: 16, borderRadius: radius.card },
  note: {
    padding: 12,
    borderRadius: radius.tile,
    borderLeftWidth: 4,
    borderLeftColor: colors.accentText,
    backgroundColor: colors.field,
  },
});
