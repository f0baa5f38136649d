import { nextTask } from '@naranhi/domain/brokerage/agenda';
import type { CaseSummary } from '@naranhi/domain/brokerage/case';
import { refusalTo } from '@naranhi/domain/brokerage/lifeCycle';
import { daysBetween, type Instant, seoulDay } from '@naranhi/domain/common/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { describeDue, describeHomeName, describeTransaction } from '../../utils/describeCase';
import { dotted } from '../../utils/dotted';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Divider, Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StageBadge } from './StageBadge';

interface Props {
  summary: CaseSummary;
  now: Instant;
  onOpen(): void;
  onClaim(): Promise<unknown>;
}

/** A case in the staff's queue. */
export function CaseCard({ summary, now, onOpen, onClaim }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const { waitingSince, staffAlias, seat } = summary;

  if (waitingSince && !refusalTo('claim', summary)) {
    return (
      <Card style={styles.card}>
        <Touchable onPress={onOpen}>
          <Headline summary={summary} />
        </Touchable>
        <Divider />
        <Row>
          <Stack grow gap={2}>
            {Boolean(nextTask(summary)?.dueOn) && <NextLine summary={summary} now={now} />}
            <Text step="caption">
              {t('brokerage.queue.waiting', { span: words.span(waitingSince, now) })}
            </Text>
          </Stack>
          <Button
            needsNetwork
            size="small"
            label={t('brokerage.actions.claim')}
            spokenLabel={`${t('brokerage.actions.claim')}: ${describeHomeName(summary, words)}`}
            onPress={onClaim}
          />
        </Row>
      </Card>
    );
  }
  return (
    <Card onPress={onOpen} style={styles.card}>
      <Headline summary={summary} />
      <Divider />
      <Row>
        <Stack grow>
          <NextLine summary={summary} now={now} />
        </Stack>
        {staffAlias !== null && (
          <Text step="caption">
            {seat === 'assignee' ? t('brokerage.queue.yours') : words.alias(staffAlias)}
          </Text>
        )}
      </Row>
    </Card>
  );
}

function Headline({ summary }: Pick<Props, 'summary'>): ReactElement {
  const words = useWords();
  const messages = summary.threads.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
  return (
    <Stack gap={2}>
      <Row align="flex-start">
        <Text grow step="cardTitle">
          {describeHomeName(summary, words)}
        </Text>
        {messages > 0 && (
          <Badge tone="accent" label={words.t('brokerage.thread.unread', { messages })} />
        )}
        <StageBadge stage={summary.stage} method={summary.transaction.method} />
      </Row>
      <Text color="secondary">{describeTransaction(summary.transaction, words)}</Text>
    </Stack>
  );
}

/** The next task with its date or, once the case has ended, the day on which it did. */
function NextLine({ summary, now }: Pick<Props, 'summary' | 'now'>): ReactElement {
  const words = useWords();
  const { t } = words;
  const task = nextTask(summary);
  const endedOn = summary.stageDates[summary.stage];
  if (!task) return <Text>{endedOn && words.longDay(endedOn)}</Text>;

  const name = t(`brokerage.tasks.${task.name}.name`);
  if (!task.dueOn) return <Text>{t('brokerage.queue.next', { name })}</Text>;

  const daysLate = daysBetween(task.dueOn, seoulDay(now));
  if (daysLate > 0) {
    return (
      <Row gap={4}>
        <Icon name="alert-circle-outline" size={16} color="danger" />
        <Text step="strong" color="danger">
          {name}, {t('brokerage.due.late', { count: daysLate })}
        </Text>
      </Row>
    );
  }
  return <Text>{dotted(name, describeDue(task, words))}</Text>;
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
