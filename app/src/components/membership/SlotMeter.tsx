import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Color, colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Row } from '../ui/Stack';

/** With more segments than this, the gaps would take more room than the segments. */
const MOST_SPACED_SEGMENTS = 12;

/** A segment for each slot, and one more for each request over the limit. It sits on a navy block. */
export function SlotMeter({ used, limit }: { used: number; limit: number }): ReactElement {
  const length = Math.max(used, limit);
  const isSpaced = length <= MOST_SPACED_SEGMENTS;

  function colorOf(segment: number): Color {
    if (segment >= limit) return 'dangerSoft';
    return segment < used ? 'accent' : 'trackOnPrimary';
  }

  return (
    <Row aria-hidden gap={isSpaced ? 6 : 0} style={styles.rounded}>
      {Array.from({ length }, (_, segment) => (
        <View
          key={segment}
          style={[
            styles.segment,
            isSpaced && styles.rounded,
            { backgroundColor: colors[colorOf(segment)] },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 8 },
  rounded: { borderRadius: radius.pill, overflow: 'hidden' },
});
