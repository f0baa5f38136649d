import type { Part, PartName } from '@naranhi/domain/comparing/figure';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../../i18n/words';
import { type Color, colors } from '../../../theme/colors';
import { radius } from '../../../theme/shape';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Cell, ComparisonRow } from '../wording/comparison';
import type { FactName } from '../wording/fact';
import { COLUMN_GAP } from './columns';

// Beside an apartment's price its commission would be too thin to see, so those rows have no bars.
const ROWS_WITH_BARS: FactName[] = ['monthlyWorth', 'monthlyCost', 'averageMonth', 'twoYearCost'];

/** What is paid once is navy, the plain monthly payment blue, and what is easily missed gold. */
const PART_COLORS: Partial<Record<PartName, Color>> = {
  rent: 'onPrimarySoft',
  plan: 'onPrimarySoft',
  monthlyFee: 'onPrimarySoft',
  requiredPlan: 'accent',
  addOns: 'accentText',
  interest: 'danger',
};

export function hasCostBars({ name }: ComparisonRow): boolean {
  return ROWS_WITH_BARS.includes(name);
}

/** What each cost is made of, on one scale. A screen reader gets the same from the arithmetic. */
export function CostBars({
  row,
  columnWidth,
}: {
  row: ComparisonRow;
  columnWidth: number;
}): ReactElement {
  const totalOf = ({ fact }: Cell): number => fact?.amountKrw ?? 0;
  const largestKrw = Math.max(1, ...row.cells.map(totalOf));
  return (
    <Row aria-hidden gap={COLUMN_GAP} style={styles.bars}>
      {row.cells.map((cell) => (
        <View key={cell.offer.id} style={{ width: columnWidth }}>
          <Row gap={1} style={[styles.bar, { width: (columnWidth * totalOf(cell)) / largestKrw }]}>
            {partsOf(cell).map(({ name, amountKrw }) => (
              <View key={name} style={[styles.part, fillOf(name), { flexGrow: amountKrw }]} />
            ))}
          </Row>
        </View>
      ))}
    </Row>
  );
}

export function CostLegend({ row }: { row: ComparisonRow }): ReactElement {
  const { t } = useWords();
  const names = new Set(row.cells.flatMap(partsOf).map(({ name }) => name));
  return (
    <Row aria-hidden wrap style={styles.legend}>
      {[...names].map((name) => (
        <Row key={name} gap={5}>
          <View style={[styles.dot, fillOf(name)]} />
          <Text step="caption">{t(`compare.parts.${name}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

function partsOf({ fact }: Cell): Part[] {
  return fact?.figure?.parts.filter(({ amountKrw }) => amountKrw > 0) ?? [];
}

function fillOf(name: PartName): { backgroundColor: string } {
  return { backgroundColor: colors[PART_COLORS[name] ?? 'primary'] };
}

const styles = StyleSheet.create({
  bars: { marginVertical: 4 },
  bar: { overflow: 'hidden', borderRadius: radius.pill },
  part: { minWidth: 2, height: 8 },
  legend: { columnGap: 12, rowGap: 2 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
