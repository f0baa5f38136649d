import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../../theme/colors';
import { GUTTER } from '../../../theme/shape';
import type { ComparisonRow, TappedAmount } from '../wording/comparison';
import { ColumnHeads, SelectButtons } from './ColumnEnds';
import { COLUMN_GAP, columnWidthFor, tableWidthFor } from './columns';
import { TableRow } from './TableRow';

interface Props {
  request: RequestTerms;
  offers: Offer[];
  rows: ComparisonRow[];
  /** Shown across the screen, before and after the rows. */
  above: ReactNode;
  below: ReactNode;
  onOpen(offer: Offer): void;
  onExplain(amount: TappedAmount): void;
  onSelect(offer: Offer): void;
}

/**
 * The aliases, cells and Select buttons are all in one sideways scroller, so they cannot fall out
 * of step. What spans the screen is slid back by the same distance, on the UI thread, and stays put.
 */
export function ComparisonTable(props: Props): ReactElement {
  const { request, offers, rows } = props;
  const screen = useWindowDimensions();
  const [scrolledX] = useState(() => new Animated.Value(0));
  const followScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrolledX } } }], {
        useNativeDriver: true,
      }),
    [scrolledX],
  );

  const columnWidth = columnWidthFor(rows, offers.length, screen);
  const tableWidth = tableWidthFor(columnWidth, offers.length, screen.width);
  const stayingPut = { width: screen.width - 2 * GUTTER, transform: [{ translateX: scrolledX }] };

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollEnabled={tableWidth > screen.width}
      snapToInterval={columnWidth + COLUMN_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={1}
      onScroll={followScroll}
    >
      <View style={{ width: tableWidth }}>
        <ScrollView stickyHeaderIndices={[1]} showsVerticalScrollIndicator={false}>
          <Animated.View style={[styles.across, stayingPut]}>{props.above}</Animated.View>
          <View style={styles.heads}>
            <ColumnHeads
              request={request}
              offers={offers}
              columnWidth={columnWidth}
              onPress={props.onOpen}
            />
          </View>
          {rows.map((row) => (
            <TableRow
              key={row.name}
              request={request}
              row={row}
              columnWidth={columnWidth}
              stayingPut={stayingPut}
              onExplain={props.onExplain}
            />
          ))}
          <Animated.View style={[styles.across, stayingPut]}>{props.below}</Animated.View>
        </ScrollView>
        <SelectButtons offers={offers} columnWidth={columnWidth} onPress={props.onSelect} />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  across: { gap: 4, marginTop: 12, marginHorizontal: GUTTER },
  heads: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.page,
  },
});
