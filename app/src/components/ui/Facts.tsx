import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Card } from './Card';
import { Row } from './Stack';
import { Text } from './Text';

/** A label on the left and its value on the right. A long value takes a line of its own. */
export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row wrap align="flex-start" style={styles.fact}>
      <Text color="secondary" style={styles.label}>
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
  fact: { columnGap: 12, rowGap: 2 },
  label: { flexGrow: 1, flexBasis: '25%' },
  value: { marginLeft: 'auto' },
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: 2,
    padding: 16,
    borderRadius: radius.card,
  },
  note: {
    padding: 12,
    borderRadius: radius.tile,
    borderLeftWidth: 4,
    borderLeftColor: colors.accentText,
    backgroundColor: colors.field,
  },
});
