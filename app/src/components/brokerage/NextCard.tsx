import { nextTask, type Task } from '@naranhi/domain/brokerage/agenda';
import type { TickInput } from '@naranhi/domain/brokerage/api';
import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import {
  type ChecklistEntry,
  checklistOf,
  type Doer,
  itemsInHand,
} from '@naranhi/domain/brokerage/checklist';
import { refusalTo } from '@naranhi/domain/brokerage/lifeCycle';
import { shownStage, STEPS } from '@naranhi/domain/brokerage/stages';
import { type Day, daysBetween } from '@naranhi/domain/common/time';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { describeDue, doerFor } from '../../utils/describeCase';
import { dotted } from '../../utils/dotted';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LinkLabel } from '../ui/LinkLabel';
import { Sheet } from '../ui/Sheet';
import { Divider, Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ChecklistRow } from './ChecklistRow';

interface Props {
  brokerageCase: BrokerageCase;
  today: Day;
  onTick?(input: TickInput): Promise<unknown>;
  onScheduleVisit(): void;
}

/** What comes next, who does it and by when, above the present stage's checklist. */
export function NextCard({ brokerageCase, today, onTick, onScheduleVisit }: Props): ReactElement {
  const { t } = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const { transaction } = brokerageCase;
  const task = nextTask(brokerageCase);
  const rowFor = (entry: ChecklistEntry): ReactElement => (
    <ChecklistRow
      key={entry.item}
      entry={entry}
      doer={doerFor(brokerageCase, entry.doer)}
      today={today}
      onTick={onTick}
    />
  );

  return (
    <Card style={styles.card}>
      {task ? (
        <>
          <NextTask task={task} doer={doerFor(brokerageCase, task.doer)} today={today} />
          {task.name === 'viewing' && !refusalTo('arrangeVisit', brokerageCase) && (
            <Button
              look="outlined"
              size="small"
              icon="calendar-plus"
              label={t('brokerage.actions.arrangeVisit')}
              onPress={onScheduleVisit}
            />
          )}
          <Divider />
        </>
      ) : (
        <Text step="capitals" color="control">
          {t('brokerage.lastChecks')}
        </Text>
      )}
      <Stack gap={0}>
        {itemsInHand(brokerageCase).map(rowFor)}
        <Touchable aria-label={t('brokerage.wholeChecklist')} onPress={() => setShowsAll(true)}>
          <LinkLabel label={t('brokerage.wholeChecklist')} />
        </Touchable>
      </Stack>

      {showsAll && (
        <Sheet title={t('brokerage.wholeChecklist')} onClose={() => setShowsAll(false)}>
          {STEPS.map((step) => (
            <Stack key={step} gap={2}>
              <Text role="heading" step="capitals" color="control">
                {t(`brokerage.stages.${shownStage(step, transaction.method)}`)}
              </Text>
              {checklistOf(brokerageCase)
                .filter((entry) => entry.step === step)
                .map(rowFor)}
            </Stack>
          ))}
        </Sheet>
      )}
    </Card>
  );
}

function NextTask({
  task,
  doer,
  today,
}: {
  task: Task;
  doer: Doer | 'you';
  today: Day;
}): ReactElement {
  const { t } = useWords();
  return (
    <>
      <Row spread wrap>
        <Text step="capitals" color="control">
          {t('brokerage.next')}
        </Text>
        <DueBadge task={task} today={today} />
      </Row>
      <Text step="cardTitle" aria-live="polite">
        {t(`brokerage.sentences.${doer}`, { todo: t(`brokerage.tasks.${task.name}.todo`) })}
      </Text>
    </>
  );
}

function DueBadge({ task, today }: { task: Task; today: Day }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  if (!task.dueOn) return null;

  const daysLeft = daysBetween(today, task.dueOn);
  const when = describeDue(task, words);
  return daysLeft < 0 ? (
    <Badge tone="danger" label={dotted(when, t('brokerage.due.late', { count: -daysLeft }))} />
  ) : (
    <Badge tone="waiting" label={dotted(when, t('brokerage.due.left', { count: daysLeft }))} />
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 2 },
});
