import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { GUTTER } from '../../theme/shape';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  message: string;
  onRetry(): void;
}

/** A strip under the header, which says that what is below it may be out of date. */
export function Banner({ icon, message, onRetry }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Row aria-live="polite" style={styles.banner}>
      <Icon name={icon} size={16} color="onWarning" />
      <Text grow step="small" color="onWarning">
        {message}
      </Text>
      <Touchable aria-label={`${message}: ${t('common.retry')}`} onPress={onRetry}>
        <Text step="strong">{t('common.retry')}</Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, backgroundColor: colors.warning },
});
