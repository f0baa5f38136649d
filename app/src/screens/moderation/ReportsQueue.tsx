import { shownCount } from '@naranhi/domain/common/counting';
import { type ReactElement, useState } from 'react';

import { Chips } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { useQueueCounts, useQueueItems, useSuspensions } from '../../hooks/useModeration';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import { QueueCard } from './QueueCard';
import { SuspensionCard } from './SuspensionCard';

const LISTS = ['reported', 'hidden', 'suspended'] as const;

export function ReportsQueue(): ReactElement {
  const { t } = useWords();
  const [list, setList] = useState<(typeof LISTS)[number]>('reported');
  const counts = useQueueCounts().data;

  const choices = LISTS.map((value) => {
    const name = t(`moderation.lists.${value}`);
    return { value, label: counts?.[value] ? `${name} ${shownCount(counts[value])}` : name };
  });
  const frame = {
    header: (
      <Chips
        scrolls
        label={t('common.queues.reports')}
        choices={choices}
        value={list}
        onChange={setList}
      />
    ),
    empty: (
      <EmptyState
        icon="shield-check-outline"
        title={t(`moderation.empty.${list}.title`)}
        detail={t(`moderation.empty.${list}.detail`)}
      />
    ),
  };
  return list === 'suspended' ? <Suspensions {...frame} /> : <Targets list={list} {...frame} />;
}

interface Frame {
  header: ReactElement;
  empty: ReactElement;
}

function Targets({ list, ...frame }: Frame & { list: 'reported' | 'hidden' }): ReactElement {
  const now = useNow();
  const items = useQueueItems(list);
  return (
    <PagedList
      {...frame}
      pages={items}
      renderItem={(item) => <QueueCard item={item} now={now} />}
    />
  );
}

function Suspensions(frame: Frame): ReactElement {
  const now = useNow();
  const suspensions = useSuspensions();
  return (
    <PagedList
      {...frame}
      pages={suspensions}
      renderItem={(suspension) => <SuspensionCard suspension={suspension} now={now} />}
    />
  );
}
