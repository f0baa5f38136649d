import { isSigned, type Progress } from '@naranhi/domain/brokerage/progress';
import {
  isLive,
  shownStage,
  type Step,
  stepAfter,
  stepBefore,
  STEPS,
} from '@naranhi/domain/brokerage/stages';
import { seoulDay } from '@naranhi/domain/common/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords, type Words } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { dotted } from '../../utils/dotted';
import { Card } from '../ui/Card';
import { IconDisc } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { STAGE_LOOKS } from './stageLooks';

const STATES = {
  finished: { size: 38, tone: 'accent', ink: 'heading' },
  current: { size: 44, tone: 'waiting', ink: 'accentText' },
  idle: { size: 38, tone: 'ended', ink: 'quiet' },
} as const;

interface Props {
  progress: Progress;
}

export function Stepper({ progress }: Props): ReactElement {
  return (
    <Card look="flat" style={styles.card}>
      <Row gap={0} align="flex-start">
        {STEPS.map((step) => (
          <StepColumn key={step} step={step} progress={progress} />
        ))}
      </Row>
    </Card>
  );
}

function StepColumn({ step, progress }: Props & { step: Step }): ReactElement {
  const words = useWords();
  const state = stateOf(step, progress);
  const { size, tone, ink } = STATES[state];
  const shown = shownStage(step, progress.transaction.method);
  const name = words.t(`brokerage.stages.${shown}`);
  const date = describeDate(step, progress, words);
  const spoken = dotted(name, state !== 'idle' && words.t(`brokerage.steps.${state}`), date);

  return (
    <Stack grow accessible role="img" aria-label={spoken} gap={2}>
      <Row gap={0} style={styles.discs}>
        <Track to={stepBefore(step) && step} progress={progress} />
        <IconDisc
          name={state === 'finished' ? 'check' : STAGE_LOOKS[shown].icon}
          size={size}
          tone={tone}
        />
        <Track to={stepAfter(step)} progress={progress} />
      </Row>
      <Text step="badge" color={ink} align="center" numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Text>
      {date !== undefined && (
        <Text step="caption" align="center">
          {date}
        </Text>
      )}
    </Stack>
  );
}

/** Half of the line that leads to a step. The two ends of the row have only its room. */
function Track({ to, progress }: Props & { to: Step | undefined }): ReactElement {
  const fill = to && (stateOf(to, progress) === 'idle' ? styles.ahead : styles.travelled);
  return <View style={[styles.track, fill]} />;
}

function stateOf(step: Step, { stage, stageDates }: Progress): keyof typeof STATES {
  if (stage === 'cancelled' || !stageDates[step]) return 'idle';
  return step === stage && isLive(stage) ? 'current' : 'finished';
}

function describeDate(step: Step, progress: Progress, { t, monthDay }: Words): string | undefined {
  // Until there has been a viewing, the first stage's date is only that of the hand-over.
  const awaitsViewing =
    step === 'visit' && !isSigned(progress) && !progress.ticked.includes('viewing');
  const actual = progress.stageDates[step];
  if (actual && !awaitsViewing) return monthDay(actual);
  if (!isLive(progress.stage)) return undefined;

  const planned = step === 'visit' ? progress.visits.map(seoulDay)[0] : progress.plannedDates[step];
  return planned && t('brokerage.steps.planned', { date: monthDay(planned) });
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 4 },
  discs: { height: STATES.current.size, marginBottom: 4 },
  track: { flex: 1, height: 3 },
  ahead: { backgroundColor: colors.inset },
  travelled: { backgroundColor: colors.accentText },
});
