import type { Category } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { Row, Stack } from '../ui/Stack';
import { ApartmentTile } from './ApartmentTile';
import { CategoryTile } from './CategoryTile';

export function CategoryTiles({ onPress }: { onPress(category: Category): void }): ReactElement {
  return (
    <Stack>
      <Row gap={12}>
        <ApartmentTile category="apt_sell" onPress={onPress} />
        <ApartmentTile category="apt_find" onPress={onPress} />
      </Row>
      <Row gap={12}>
        <CategoryTile category="phone" onPress={onPress} />
        <CategoryTile category="internet" onPress={onPress} />
        <CategoryTile category="moving" onPress={onPress} />
      </Row>
    </Stack>
  );
}
