import type { Deal } from '@naranhi/domain/deals/deal';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DealStageBadge } from './DealStageBadge';

/** Shows the stage of a deal's case, if it has one, and opens the tracker. */
export function TrackerLink({ deal }: { deal: Deal }): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const id = deal.brokerageCase?.id;
  if (!id) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate('Tracker', { id }, { pop: true })}
      style={styles.pill}
    >
      <Row>
        <Icon name="shield-home-outline" />
        <Text grow step="strong">
          {t('brokerage.tracker')}
        </Text>
        <DealStageBadge deal={deal} />
        <Icon name="chevron-right" color="quiet" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    paddingVertical: 6,
    paddingLeft: 16,
    paddingRight: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
