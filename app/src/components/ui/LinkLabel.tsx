import type { ReactElement } from 'react';

import type { Color } from '../../theme/colors';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  color?: Color;
}

/** A few words and a chevron. Whatever holds it is the control. */
export function LinkLabel({ label, color = 'accentText' }: Props): ReactElement {
  return (
    <Row gap={0}>
      <Text step="small" color={color}>
        {label}
      </Text>
      <Icon name="chevron-right" size={16} color={color} />
    </Row>
  );
}
