import { isEstimate, isStanding } from '@naranhi/domain/comparing/ranking';
import { MOVING_SERVICES } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords, type Words } from '../../../i18n/words';
import { colors } from '../../../theme/colors';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { Cell, ComparisonRow, TappedAmount } from '../wording/comparison';

/** A long message is read in full on its offer's own screen. */
const MOST_LINES = 8;

interface Props {
  request: RequestTerms;
  row: ComparisonRow;
  cell: Cell;
  width: number;
  onExplain(amount: TappedAmount): void;
}

export function TableCell({ request, row, cell, width, onExplain }: Props): ReactElement {
  const words = useWords();
  const { offer, fact, distanceKrw } = cell;
  const text = fact?.text ?? describeAbsence(row, words);
  const isAmount = fact?.amountKrw !== undefined;
  const isBest = distanceKrw === 0;
  const standing = describeStanding(request, cell, words);
  const spoken = [words.alias(offer.alias), row.label, text, standing, fact?.note]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <Text
        step={fact && !fact.isProse ? 'strong' : 'body'}
        numberOfLines={isAmount ? 1 : MOST_LINES}
        adjustsFontSizeToFit={isAmount}
        style={[
          !fact && styles.absent,
          fact?.isProse && styles.prose,
          isBest && styles.best,
          fact?.figure && styles.explained,
          fact && !isStanding(offer) && styles.withdrawn,
        ]}
      >
        {text}
      </Text>
      {standing !== undefined && (
        <Row>
          {isBest ? (
            <Badge tone="success" label={standing} />
          ) : (
            <Text step="caption" color="secondary">
              {standing}
            </Text>
          )}
        </Row>
      )}
      {fact?.note !== undefined && (
        <Text step="caption" color={fact.isWarning ? 'danger' : 'quiet'}>
          {fact.note}
        </Text>
      )}
    </>
  );

  return fact?.figure ? (
    <Touchable
      aria-label={spoken}
      accessibilityHint={words.t('compare.arithmetic')}
      onPress={() => onExplain({ offer, name: row.name })}
      style={[styles.cell, { width }]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={spoken} style={[styles.cell, { width }]}>
      {content}
    </View>
  );
}

function describeAbsence({ name }: ComparisonRow, { t }: Words): string {
  if (MOVING_SERVICES.some((service) => service === name)) return t('compare.notIncluded');
  return t(name === 'visits' ? 'compare.notGiven' : 'common.none');
}

/** A word for the best value, or else the distance from it. */
function describeStanding(
  request: RequestTerms,
  cell: Cell,
  { t, won }: Words,
): string | undefined {
  const { offer, fact, distanceKrw } = cell;
  if (distanceKrw === null) return undefined;
  // Beside a best value of nothing, the distance would only repeat the amount.
  if (distanceKrw > 0) return distanceKrw === fact?.amountKrw ? undefined : `+${won(distanceKrw)}`;
  if (distanceKrw < 0) return won(distanceKrw);
  // An agent's commission is the lowest only among agents, since a direct bid has none.
  const isAgents = isEstimate(request, offer);
  if (fact?.best === 'lowest') return t(isAgents ? 'compare.lowestQuote' : 'compare.lowest');
  return t(isAgents ? 'compare.highestEstimate' : 'compare.highestBid');
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'flex-start', gap: 2 },
  absent: { color: colors.quiet },
  // Or one sender's sentence would read on into the next one's.
  prose: { paddingRight: 8 },
  best: { color: colors.onSuccess },
  explained: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.outline,
  },
  withdrawn: {
    color: colors.quiet,
    textDecorationLine: 'line-through',
    textDecorationStyle: 'solid',
  },
});
