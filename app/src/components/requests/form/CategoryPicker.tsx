import type { Category } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../../i18n/words';
import { FormSection } from '../../form/Form';
import { CategoryTile } from '../../home/CategoryTile';
import { Row, Stack } from '../../ui/Stack';

interface Props {
  chosen?: Category;
  onChoose(category: Category): void;
}

export function CategoryPicker({ chosen, onChoose }: Props): ReactElement {
  const title = useWords().t('requests.category');
  const tile = (category: Category): ReactElement => (
    <CategoryTile category={category} isChosen={category === chosen} onPress={onChoose} />
  );

  return (
    <FormSection title={title}>
      <Stack role="radiogroup" aria-label={title} gap={8}>
        <Row>
          {tile('apt_sell')}
          {tile('apt_find')}
        </Row>
        <Row>
          {tile('phone')}
          {tile('internet')}
          {tile('moving')}
        </Row>
      </Stack>
    </FormSection>
  );
}
