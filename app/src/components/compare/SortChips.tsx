import { bestFirst, reversed, type Sort, sortKeysFor } from '@naranhi/domain/comparing/sorting';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Chip } from '../ui/Chips';
import { Row } from '../ui/Stack';

const ARROWS = { lowest: 'arrow-up', highest: 'arrow-down' } as const;

interface Props {
  request: RequestTerms;
  sort: Sort;
  onChange(sort: Sort): void;
}

/** A chip sorts best first, and a second tap on it turns the order round. */
export function SortChips({ request, sort, onChange }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Row wrap gap={6} role="radiogroup" aria-label={t('requestDetail.sortBy')}>
      {sortKeysFor(request).map((by) => {
        const isChosen = by === sort.by;
        return (
          <Chip
            key={by}
            label={t(`requestDetail.sorts.${by}.name`)}
            spokenLabel={isChosen ? t(`requestDetail.sorts.${by}.${sort.first}`) : undefined}
            icon={isChosen ? ARROWS[sort.first] : undefined}
            isChosen={isChosen}
            onPress={() => onChange(isChosen ? reversed(sort) : bestFirst(request, by))}
          />
        );
      })}
    </Row>
  );
}
