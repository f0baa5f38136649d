import type { CaseSummary } from '@naranhi/domain/brokerage/case';
import { refusalTo } from '@naranhi/domain/brokerage/lifeCycle';
import { refusalOfOutcome } from '@naranhi/domain/brokerage/visits';
import type { Day, Instant } from '@naranhi/domain/common/time';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useSettleVisit } from '../../hooks/useBrokerage';
import { useWords } from '../../i18n/words';
import { describeVisit } from '../../utils/describeCase';

interface Props {
  summary: CaseSummary;
  today: Day;
}

/** The scheduled visits. Their assignee records here that one was held, or calls it off. */
export function Visits({ summary, today }: Props): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const settleVisit = useSettleVisit();
  const [toCallOff, setToCallOff] = useState<Instant | null>(null);
  const mayArrange = !refusalTo('arrangeVisit', summary);
  if (summary.visits.length === 0) return null;

  return (
    <Card>
      <Stack gap={8}>
        <Text role="heading" step="capitals" color="control">
          {t('brokerage.visits.title')}
        </Text>
        {summary.visits.map((at) => {
          const when = describeVisit(at, words);
          const held = { at, outcome: 'held' } as const;
          return (
            <Row key={at}>
              <Icon name="calendar-clock" color="secondary" />
              <Text grow step="strong">
                {when}
              </Text>
              {mayArrange && !refusalOfOutcome(summary, held, today) && (
                <Button
                  needsNetwork
                  size="small"
                  label={t('brokerage.visits.held')}
                  spokenLabel={`${t('brokerage.visits.held')}: ${when}`}
                  onPress={() => settleVisit(summary.id, held)}
                />
              )}
              {mayArrange && (
                <IconButton
                  icon="close"
                  label={`${t('brokerage.visits.callOff')}: ${when}`}
                  onPress={() => setToCallOff(at)}
                />
              )}
            </Row>
          );
        })}
      </Stack>
      {toCallOff !== null && (
        <ConfirmDialog
          isDestructive
          icon="calendar-remove"
          title={describeVisit(toCallOff, words)}
          detail={t('brokerage.visits.callOffDetail')}
          confirmLabel={t('brokerage.visits.callOff')}
          dismissLabel={t('brokerage.keep')}
          onConfirm={() => settleVisit(summary.id, { at: toCallOff, outcome: 'called_off' })}
          onClose={() => setToCallOff(null)}
        />
      )}
    </Card>
  );
}
