import type { ReactElement } from 'react';

import { IconDisc, type IconName } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A few sentences on what happens next, each beside an icon. */
export function Points({ points }: { points: { icon: IconName; text: string }[] }): ReactElement {
  return (
    <Stack>
      {points.map(({ icon, text }) => (
        <Row key={icon} gap={12}>
          <IconDisc name={icon} size={36} />
          <Text grow>{text}</Text>
        </Row>
      ))}
    </Stack>
  );
}
