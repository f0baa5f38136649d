import { formatCount, type Pins } from '@naranhi/domain/map/pins';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useWords, type Words } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius, shadows } from '../../theme/shape';
import type { Loading } from '../../utils/loading';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Floats at the top of the map, and says how many requests it shows or why it shows none. */
export function MapStatus({
  query,
}: {
  query: Loading<Pins> & { isFetching: boolean };
}): ReactElement {
  const words = useWords();
  const { t } = words;
  // Offline, the banner above the map has the Retry.
  const isOnline = useIsOnline();

  if (query.error) {
    return (
      <Row role="alert" style={styles.pill}>
        <Text step="small">{t('places.pinsFailed')}</Text>
        {isOnline && (
          <Button
            look="plain"
            size="small"
            label={t('common.retry')}
            onPress={() => query.refetch()}
          />
        )}
      </Row>
    );
  }

  return (
    <Row aria-live="polite" style={styles.pill}>
      {query.isFetching && <ActivityIndicator aria-hidden color={colors.primary} />}
      <Text step="small" color="heading">
        {query.data ? describeTotal(query.data, words) : t('common.loading')}
      </Text>
    </Row>
  );
}

function describeTotal({ pins, clusters }: Pins, { t }: Words): string {
  const count = clusters.reduce((sum, cluster) => sum + cluster.count, pins.length);
  const hasMore = clusters.some((cluster) => cluster.hasMore);
  return t('places.inView', { count, total: formatCount({ count, hasMore }) });
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    maxWidth: '92%',
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.section,
    backgroundColor: colors.card,
    boxShadow: shadows.section,
  },
});
