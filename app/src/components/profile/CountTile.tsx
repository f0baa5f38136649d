import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  /** Undefined until it has loaded. */
  count: number | undefined;
  look: 'hero' | 'flat';
  onPress(): void;
}

/** A count that opens the list that it counts. */
export function CountTile({ label, count, look, onPress }: Props): ReactElement {
  const softInk = look === 'hero' ? 'onPrimarySoft' : 'secondary';
  return (
    <Card look={look} onPress={onPress} style={styles.tile}>
      <Row spread>
        <Text step="figure" color={look === 'hero' ? 'onPrimary' : 'heading'}>
          {count ?? '–'}
        </Text>
        <Icon name="chevron-right" color={softInk} />
      </Row>
      <Text step="strong" color={softInk}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', justifyContent: 'flex-start', gap: 2, padding: 18 },
});
