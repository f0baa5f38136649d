import type { Figure, Formula } from '@naranhi/domain/comparing/figure';
import type { Side } from '@naranhi/domain/deals/deal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords, type Words } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { FactRow } from '../ui/Facts';
import { LargeAmount } from '../ui/LargeAmount';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { labelOf } from './wording/fact';

interface Props {
  figure: Figure;
  isMain?: boolean;
  viewer?: Side;
  footnote?: string;
}

/** An amount, over the lines that add up to it. */
export function FigureCard({ figure, isMain, viewer, footnote }: Props): ReactElement {
  const words = useWords();
  const { t, won } = words;
  const total = won(figure.totalKrw);
  return (
    <View style={styles.card}>
      <Stack accessible gap={2} style={[styles.total, isMain && styles.mainTotal]}>
        <Text step="capitals" color={isMain ? 'onHighlight' : 'secondary'}>
          {labelOf(figure.name, words, viewer)}
        </Text>
        {isMain ? <LargeAmount amount={total} /> : <Text step="section">{total}</Text>}
      </Stack>

      <Stack gap={10} style={styles.parts}>
        {figure.parts.map(({ name, amountKrw, formula }) => (
          <View accessible key={name}>
            <FactRow label={t(`compare.parts.${name}`)} value={won(amountKrw)} />
            {formula && <Text step="caption">{describeFormula(formula, words)}</Text>}
          </View>
        ))}
        {footnote !== undefined && <Text step="caption">{footnote}</Text>}
      </Stack>
    </View>
  );
}

function describeFormula(formula: Formula, { t, won }: Words): string {
  return t(`compare.formulas.${formula.kind}`, {
    base: won(formula.baseKrw),
    months: 'months' in formula && t('common.months', { count: formula.months }),
    ratePct: 'ratePct' in formula && formula.ratePct,
  });
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.panel, backgroundColor: colors.panel },
  total: { paddingHorizontal: 16, paddingVertical: 14, backgroundColor: colors.field },
  mainTotal: { backgroundColor: colors.highlight },
  parts: { padding: 16 },
});
