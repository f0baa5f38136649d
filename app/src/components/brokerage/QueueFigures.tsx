import type { QueueChoice, QueueCounts } from '@naranhi/domain/brokerage/queue';
import { type Step, STEPS } from '@naranhi/domain/brokerage/stages';
import { shownCount } from '@naranhi/domain/common/counting';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors, type Tone, tones } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Card } from '../ui/Card';
import { FigureTile } from '../ui/Facts';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TONES: Record<Step, Tone> = {
  visit: 'info',
  contract: 'ended',
  registration: 'waiting',
  done: 'success',
};

interface Props {
  /** Until they have loaded the figures are dashes, so that the list below does not jump. */
  counts: QueueCounts | undefined;
  choice: QueueChoice;
  onChoose(choice: QueueChoice): void;
}

/** What needs attention, and the number of cases at each stage. A stage's disc lists its cases. */
export function QueueFigures({ counts, choice, onChoose }: Props): ReactElement {
  const { t } = useWords();
  return (
    <>
      <Row gap={12}>
        <FigureTile
          label={t('brokerage.queue.filters.unclaimed')}
          figure={figureOf(counts?.unclaimed)}
          needsAttention={Boolean(counts?.unclaimed)}
          onPress={() => onChoose({ filter: 'unclaimed' })}
        />
        <FigureTile
          label={t('brokerage.queue.dueThisWeek')}
          figure={figureOf(counts?.dueThisWeek)}
        />
      </Row>
      <Card style={styles.pipeline}>
        {STEPS.map((stage) => {
          const isChosen = stage === choice.stage;
          const { fill, ink } = tones[isChosen ? 'primary' : TONES[stage]];
          const name = t(`brokerage.stages.${stage}`);
          const count = figureOf(counts?.stages[stage]);
          return (
            <Touchable
              key={stage}
              role="checkbox"
              aria-label={`${name}: ${count}`}
              aria-checked={isChosen}
              onPress={() => onChoose(isChosen ? {} : { stage })}
              style={styles.stage}
            >
              <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
                <Text step="cardTitle" color={ink}>
                  {count}
                </Text>
              </View>
              <Text
                step={isChosen ? 'badge' : 'caption'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Card>
    </>
  );
}

function figureOf(count: number | undefined): string {
  return count === undefined ? '–' : shownCount(count);
}

const styles = StyleSheet.create({
  pipeline: { flexDirection: 'row', gap: 0, paddingHorizontal: 4, paddingVertical: 14 },
  stage: { flex: 1, gap: 4, alignItems: 'center', justifyContent: 'flex-start' },
  disc: {
    minWidth: 42,
    minHeight: 42,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
