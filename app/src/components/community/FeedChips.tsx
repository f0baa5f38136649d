import type { FeedFilters } from '@naranhi/domain/community/api';
import { POST_KINDS, TOPICS } from '@naranhi/domain/community/post';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Chips } from '../ui/Chips';
import { Stack } from '../ui/Stack';

interface Props {
  filters: FeedFilters;
  onChange(filters: FeedFilters): void;
}

export function FeedChips({ filters, onChange }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Stack gap={0}>
      <Chips
        scrolls
        label={t('community.topic')}
        choices={[
          { value: undefined, label: t('community.allTopics') },
          ...TOPICS.map((value) => ({ value, label: t(`community.topics.${value}`) })),
        ]}
        value={filters.topic}
        onChange={(topic) => onChange({ ...filters, topic })}
      />
      <Chips
        scrolls
        label={t('community.kind')}
        choices={[
          { value: undefined, label: t('community.allKinds') },
          ...POST_KINDS.map((value) => ({ value, label: t(`community.kinds.${value}`) })),
        ]}
        value={filters.kind}
        onChange={(kind) => onChange({ ...filters, kind })}
      />
    </Stack>
  );
}
