import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Card } from './Card';
import { Row, Stack } from './Stack';

export function Spinner(): ReactElement {
  const { t } = useWords();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const PULSE = {
  animationName: { from: { opacity: 0.35 }, to: { opacity: 0.9 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Stands in for a list during its first load. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useWords();
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={PULSE}>
      <Stack>
        {Array.from({ length: count }, (_, index) => (
          <Card key={index}>
            <Row gap={12}>
              <View style={styles.tile} />
              <Stack grow gap={8}>
                <View style={[styles.line, { width: '55%' }]} />
                <View style={[styles.line, { width: '88%' }]} />
                <View style={[styles.line, { width: '40%' }]} />
              </Stack>
            </Row>
          </Card>
        ))}
      </Stack>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 32 },
  tile: { width: 52, height: 52, borderRadius: radius.tile, backgroundColor: colors.field },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.field },
});
