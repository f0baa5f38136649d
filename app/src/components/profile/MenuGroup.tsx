import type { ReactElement, ReactNode } from 'react';

import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function MenuGroup(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap={2}>
      <Text role="heading" step="capitals">
        {props.title}
      </Text>
      {props.children}
    </Stack>
  );
}
