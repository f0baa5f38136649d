import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../../theme/colors';
import { GUTTER } from '../../../theme/shape';
import { ActionBar } from '../../ui/ActionBar';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ComparisonRow } from '../wording/comparison';
import { ColumnHead, SelectButton } from './ColumnEnds';
import { COLUMN_GAP, columnWidthFor, tableWidthFor } from './columns';
import { CostBars, CostLegend, hasCostBars } from './CostBars';
import { TableCell } from './TableCell';

interface Props {
  request: RequestTerms;
  offers: Offer[];
  rows: ComparisonRow[];
  /** Shown across the screen, before and after the rows. */
  above: ReactNode;
  below: ReactNode;
  onOpen(offer: Offer): void;
  onExplain(offer: Offer): void;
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

  const column = { width: columnWidthFor(rows, offers.length, screen) };
  const tableWidth = tableWidthFor(column.width, offers.length, screen.width);
  const stayingPut = { width: screen.width - 2 * GUTTER, transform: [{ translateX: scrolledX }] };

  const forEachOffer = (draw: (offer: Offer) => ReactElement): ReactElement => (
    <Row gap={COLUMN_GAP} align="flex-start">
      {offers.map((offer) => (
        <View key={offer.id} style={column}>
          {draw(offer)}
        </View>
      ))}
    </Row>
  );

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollEnabled={tableWidth > screen.width}
      snapToInterval={column.width + COLUMN_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={1}
      onScroll={followScroll}
    >
      <View style={{ width: tableWidth }}>
        <ScrollView stickyHeaderIndices={[1]} showsVerticalScrollIndicator={false}>
          <Animated.View style={[styles.across, stayingPut]}>{props.above}</Animated.View>
          <View style={styles.heads}>
            {forEachOffer((offer) => (
              <ColumnHead request={request} offer={offer} onPress={() => props.onOpen(offer)} />
            ))}
          </View>
          {rows.map((row) => (
            <Stack key={row.name} gap={4} style={styles.row}>
              <Animated.View style={stayingPut}>
                <Text role="heading" step="capitals">
                  {row.label}
                </Text>
              </Animated.View>
              <Row gap={COLUMN_GAP} align="flex-start">
                {row.cells.map((cell) => (
                  <View key={cell.offer.id} style={column}>
                    <TableCell
                      request={request}
                      row={row}
                      cell={cell}
                      onExplain={props.onExplain}
                    />
                  </View>
                ))}
              </Row>
              {hasCostBars(row) && (
                <>
                  <CostBars row={row} columnWidth={column.width} />
                  <Animated.View style={stayingPut}>
                    <CostLegend row={row} />
                  </Animated.View>
                </>
              )}
            </Stack>
          ))}
          <Animated.View style={[styles.across, stayingPut]}>{props.below}</Animated.View>
        </ScrollView>
        <ActionBar>
          {forEachOffer((offer) => (
            <SelectButton offer={offer} onPress={() => props.onSelect(offer)} />
          ))}
        </ActionBar>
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
  row: {
    marginHorizontal: GUTTER,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.field,
  },
});
