import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconDisc, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  onPress(): void;
  isDestructive?: boolean;
  disabled?: boolean;
}

/** A line in a menu or a list of settings. */
export function MenuRow(props: Props): ReactElement {
  const { icon, label, detail, isDestructive } = props;
  return (
    <Touchable onPress={props.onPress} disabled={props.disabled} style={styles.row}>
      <Row gap={16}>
        <IconDisc name={icon} tone={isDestructive ? 'danger' : 'plain'} />
        <Stack grow gap={0}>
          <Text step="input" color={isDestructive ? 'danger' : 'heading'}>
            {label}
          </Text>
          {detail !== undefined && <Text step="caption">{detail}</Text>}
        </Stack>
        <Icon name="chevron-right" color="quiet" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
});
