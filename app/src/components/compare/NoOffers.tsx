import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Points } from './Points';

export function NoOffers({ isOpen }: { isOpen: boolean }): ReactElement {
  const { t } = useWords();
  if (!isOpen) {
    return (
      <EmptyState
        icon="tray-remove"
        title={t('requestDetail.endedEmpty.title')}
        detail={t('requestDetail.endedEmpty.detail')}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <Stack align="center">
        <Row aria-hidden>
          <OfferOutline />
          <OfferOutline isBest />
          <OfferOutline />
        </Row>
        <Text role="heading" step="subhead" align="center">
          {t('requestDetail.waiting.title')}
        </Text>
      </Stack>
      <Points
        points={[
          { icon: 'bell-outline', text: t('requestDetail.waiting.arrive') },
          { icon: 'compare-horizontal', text: t('requestDetail.waiting.compare') },
          { icon: 'lock-outline', text: t('requestDetail.waiting.hidden') },
        ]}
      />
    </Card>
  );
}

function OfferOutline({ isBest }: { isBest?: boolean }): ReactElement {
  return (
    <Stack gap={6} style={[styles.outline, isBest && styles.bestOutline]}>
      <View style={styles.avatar} />
      <View style={[styles.line, isBest && styles.bestLine]} />
      <View style={[styles.line, styles.shortLine]} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 20 },
  outline: { width: 56, padding: 10, borderRadius: radius.tile, backgroundColor: colors.panel },
  bestOutline: { paddingVertical: 16, backgroundColor: colors.primary },
  avatar: { width: 14, height: 14, borderRadius: radius.pill, backgroundColor: colors.hairline },
  line: { height: 6, borderRadius: radius.pill, backgroundColor: colors.hairline },
  bestLine: { backgroundColor: colors.highlight },
  shortLine: { width: '60%' },
});
