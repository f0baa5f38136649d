import type { Category } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius, shadows } from '../../theme/shape';
import { CATEGORY_ICONS } from '../../utils/describeRequest';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  category: Category;
  /** Makes the tile one choice of a group. Without it, the tile is a button. */
  isChosen?: boolean;
  onPress(category: Category): void;
}

/** Shares a `Row` equally with its neighbours. */
export function CategoryTile({ category, isChosen, onPress }: Props): ReactElement {
  const label = useWords().t(`market.categories.${category}`);
  return (
    <Touchable
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isChosen}
      onPress={() => onPress(category)}
      style={[styles.tile, isChosen && styles.chosen]}
    >
      <Icon name={CATEGORY_ICONS[category]} size={24} />
      <Text step="strong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    paddingHorizontal: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  chosen: {
    paddingVertical: 11,
    paddingHorizontal: 5,
    borderWidth: 2,
    borderColor: colors.primary,
  },
});
