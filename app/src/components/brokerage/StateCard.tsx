import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import { isStaffSeat } from '@naranhi/domain/brokerage/lifeCycle';
import { isSigned } from '@naranhi/domain/brokerage/progress';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Card } from '../ui/Card';
import { IconDisc } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { STAGE_LOOKS } from './stageLooks';

const LOOKS = {
  waiting: { icon: 'account-clock-outline', tone: 'info' },
  replaced: { icon: 'account-switch-outline', tone: 'info' },
  done: STAGE_LOOKS.done,
  cancelledFree: STAGE_LOOKS.cancelled,
  cancelledSigned: STAGE_LOOKS.cancelled,
} as const;

/** Explains a case that is not simply under way. */
export function StateCard({
  brokerageCase,
}: {
  brokerageCase: BrokerageCase;
}): ReactElement | null {
  const { t, longDay } = useWords();
  const state = stateOf(brokerageCase);
  if (!state) return null;
  const since = brokerageCase.stageDates[brokerageCase.stage];

  return (
    <Card>
      <Row gap={12} aria-live="polite">
        <IconDisc name={LOOKS[state].icon} tone={LOOKS[state].tone} size={48} />
        <Stack grow gap={2}>
          <Text step="cardTitle">{t(`brokerage.states.${state}.title`)}</Text>
          <Text color="secondary">
            {t(`brokerage.states.${state}.detail`, { date: since && longDay(since) })}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

function stateOf(brokerageCase: BrokerageCase): keyof typeof LOOKS | null {
  const { stage, seat, staffId } = brokerageCase;
  if (stage === 'done') return 'done';
  if (stage === 'cancelled') return isSigned(brokerageCase) ? 'cancelledSigned' : 'cancelledFree';
  if (seat === 'agent') return 'replaced';
  return staffId === null && !isStaffSeat(seat) ? 'waiting' : null;
}
