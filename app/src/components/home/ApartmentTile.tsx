import type { ApartmentTerms } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { CATEGORY_ICONS } from '../../utils/describeRequest';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LOOKS = {
  apt_sell: { fill: 'primary', icon: 'accent', title: 'onPrimary', line: 'onPrimarySoft' },
  apt_find: { fill: 'field', icon: 'primary', title: 'heading', line: 'text' },
} as const;

interface Props {
  category: ApartmentTerms['category'];
  onPress(category: ApartmentTerms['category']): void;
}

/** One of the two large tiles that top Home. */
export function ApartmentTile({ category, onPress }: Props): ReactElement {
  const { t } = useWords();
  const look = LOOKS[category];
  const title = t(`market.categories.${category}`);
  const line = t(`home.tileLines.${category}`);

  return (
    <Touchable
      aria-label={title}
      accessibilityHint={line}
      onPress={() => onPress(category)}
      style={[styles.tile, { backgroundColor: colors[look.fill] }]}
    >
      <View style={styles.watermark}>
        <Icon name={CATEGORY_ICONS[category]} size={110} color={look.title} />
      </View>
      <Icon name={CATEGORY_ICONS[category]} size={28} color={look.icon} />
      <Text step="cardTitle" color={look.title} style={styles.title}>
        {title}
      </Text>
      <Text aria-hidden step="small" color={look.line} style={styles.line}>
        {line}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'flex-start',
    padding: 18,
    paddingRight: 8,
    borderRadius: radius.section,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', top: -8, right: -18, opacity: 0.07 },
  title: { marginTop: 16 },
  line: { marginTop: 2, fontWeight: '500' },
});
