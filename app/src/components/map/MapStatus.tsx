import { groupDigits } from '@naranhi/domain/common/money';
import type { Pins } from '@naranhi/domain/map/pins';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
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
  const { t } = useWords();

  if (query.error) {
    return (
      <Row role="alert" style={styles.pill}>
        <Text step="small">{t('places.pinsFailed')}</Text>
        <Button
          look="plain"
          size="small"
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      </Row>
    );
  }

  const count = query.data && countRequests(query.data);
  return (
    <Row aria-live="polite" style={styles.pill}>
      {query.isFetching && <ActivityIndicator aria-hidden color={colors.primary} />}
      <Text step="small" color="heading">
        {count === undefined
          ? t('common.loading')
          : t('places.inView', { count, total: groupDigits(count) })}
      </Text>
    </Row>
  );
}

function countRequests({ pins, clusters }: Pins): number {
  return clusters.reduce((sum, { count }) => sum + count, pins.length);
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: 30,
    alignSelf: 'center',
    maxWidth: '92%',
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.section,
    backgroundColor: colors.card,
    boxShadow: shadows.section,
  },
});
