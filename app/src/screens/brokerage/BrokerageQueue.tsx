import { QUEUE_FILTERS, type QueueChoice } from '@naranhi/domain/brokerage/queue';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { CaseCard } from '../../components/brokerage/CaseCard';
import { QueueFigures } from '../../components/brokerage/QueueFigures';
import { Chips } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Stack } from '../../components/ui/Stack';
import { useCaseCounts, useCaseQueue, useClaimCase } from '../../hooks/useBrokerage';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';

const CHIPS = ['live', ...QUEUE_FILTERS, 'cancelled'] as const;
/** A chip, or one of the stages' discs. */
type View = (typeof CHIPS)[number] | 'stage';

export function BrokerageQueue(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const [choice, setChoice] = useState<QueueChoice>({});
  const cases = useCaseQueue(choice);
  const counts = useCaseCounts();
  const claimCase = useClaimCase();
  const view = viewOf(choice);

  const refetch: typeof cases.refetch = () => {
    void counts.refetch();
    return cases.refetch();
  };

  // A claimed case moves down the queue, so it is opened for its new assignee to start on.
  async function claimAndOpen(id: string): Promise<void> {
    await claimCase(id);
    if (navigation.isFocused()) navigation.navigate('Tracker', { id });
  }

  return (
    <PagedList
      pages={{ ...cases, refetch }}
      header={
        <Stack>
          <QueueFigures counts={counts.data} choice={choice} onChoose={setChoice} />
          <Chips<View>
            scrolls
            label={t('brokerage.queue.show')}
            choices={CHIPS.map((value) => ({
              value,
              label: t(`brokerage.queue.filters.${value}`),
            }))}
            value={view}
            onChange={(chosen) => setChoice(choiceOf(chosen))}
          />
        </Stack>
      }
      renderItem={(summary) => (
        <CaseCard
          summary={summary}
          now={now}
          onOpen={() => navigation.navigate('Tracker', { id: summary.id })}
          onClaim={() => claimAndOpen(summary.id)}
        />
      )}
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          title={t(`brokerage.queue.empty.${view}`)}
          detail={t(view === 'live' ? 'brokerage.queue.arrivals' : 'brokerage.queue.elsewhere')}
        />
      }
    />
  );
}

function viewOf({ stage, filter }: QueueChoice): View {
  if (stage) return stage === 'cancelled' ? stage : 'stage';
  return filter ?? 'live';
}

function choiceOf(view: View): QueueChoice {
  if (view === 'cancelled') return { stage: view };
  return { filter: QUEUE_FILTERS.find((filter) => filter === view) };
}
