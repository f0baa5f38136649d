import type { RequestTerms } from '@naranhi/domain/requests/request';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, type ViewStyle } from 'react-native';

import { colors } from '../../../theme/colors';
import { GUTTER } from '../../../theme/shape';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ComparisonRow, TappedAmount } from '../wording/comparison';
import { COLUMN_GAP } from './columns';
import { CostBars, CostLegend, hasCostBars } from './CostBars';
import { TableCell } from './TableCell';

interface Props {
  request: RequestTerms;
  row: ComparisonRow;
  columnWidth: number;
  /** For what spans the screen, however far the table is scrolled sideways. */
  stayingPut: Animated.WithAnimatedValue<ViewStyle>;
  onExplain(amount: TappedAmount): void;
}

export const TableRow = memo(function TableRow(props: Props): ReactElement {
  const { request, row, columnWidth, stayingPut, onExplain } = props;
  return (
    <Stack gap={4} style={styles.row}>
      <Animated.View style={stayingPut}>
        <Text role="heading" step="capitals">
          {row.label}
        </Text>
      </Animated.View>
      <Row gap={COLUMN_GAP} align="flex-start">
        {row.cells.map((cell) => (
          <TableCell
            key={cell.offer.id}
            request={request}
            row={row}
            cell={cell}
            width={columnWidth}
            onExplain={onExplain}
          />
        ))}
      </Row>
      {hasCostBars(row) && (
        <>
          <CostBars row={row} columnWidth={columnWidth} />
          <Animated.View style={stayingPut}>
            <CostLegend row={row} />
          </Animated.View>
        </>
      )}
    </Stack>
  );
}, haveSameContent);

/** A new deposit rate words every row afresh, and changes only one. */
function haveSameContent(before: Props, after: Props): boolean {
  return replaceEqualDeep(before, after) === before;
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: GUTTER,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.field,
  },
});
