import { nextTask, type Task } from '@naranhi/domain/brokerage/agenda';
import type { TickInput } from '@naranhi/domain/brokerage/api';
import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import { type ChecklistEntry, checklistOf, itemsInHand } from '@naranhi/domain/brokerage/checklist';
import type { Part } from '@naranhi/domain/brokerage/progress';
import { shownStage, STEPS } from '@naranhi/domain/brokerage/stages';
import { type Day, daysBetween } from '@naranhi/domain/common/time';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { describeDue } from '../../utils/describeCase';
import { dotted } from '../../utils/dotted';
import { Badge } from '../ui/Badge';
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
}

/** What comes next, who does it and by when, above the present stage's checklist. */
export function NextCard({ brokerageCase, today, onTick }: Props): ReactElement {
  const { t } = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const { myPart, transaction } = brokerageCase;
  const task = nextTask(brokerageCase);
  const rowFor = (entry: ChecklistEntry): ReactElement => (
    <ChecklistRow key={entry.item} entry={entry} myPart={myPart} today={today} onTick={onTick} />
  );

  return (
    <Card style={styles.card}>
      {task ? (
        <NextTask task={task} myPart={myPart} today={today} />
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
  myPart,
  today,
}: {
  task: Task;
  myPart: Part | null;
  today: Day;
}): ReactElement {
  const { t } = useWords();
  const doer = task.doer === myPart ? 'you' : task.doer;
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
      <Divider />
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
