import { bestFirst, reversed, type Sort, sortKeysFor } from '@naranhi/domain/comparing/sorting';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import { type ReactElement, startTransition, useOptimistic } from 'react';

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
export function SortChips({ request, ...props }: Props): ReactElement {
  const { t } = useWords();
  const [sort, showSort] = useOptimistic(props.sort);

  // Refilling the cards can take longer than a frame, so the chip answers first.
  function choose(next: Sort): void {
    startTransition(() => {
      showSort(next);
      props.onChange(next);
    });
  }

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
            onPress={() => choose(isChosen ? reversed(sort) : bestFirst(request, by))}
          />
        );
      })}
    </Row>
  );
}
