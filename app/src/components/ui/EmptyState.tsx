import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress(): unknown };
}

export function EmptyState({ icon, title, detail, action }: Props): ReactElement {
  return (
    <Stack gap={16} align="center" style={styles.empty}>
      <IconDisc name={icon} size={88} tone="ended" />
      <Stack gap={6} style={styles.words}>
        <Text step="subhead" align="center">
          {title}
        </Text>
        {detail !== undefined && (
          <Text color="secondary" align="center">
            {detail}
          </Text>
        )}
      </Stack>
      {action && <Button size="pill" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: 32 },
  words: { maxWidth: 320 },
});
