import { groupDigits } from '@naranhi/domain/common/money';
import type { Pin } from '@naranhi/domain/map/pins';
import { shortPrice } from '@naranhi/domain/map/shortPrice';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors, type Tone, tones } from '../../theme/colors';
import { radius, shadows, TOUCH_TARGET } from '../../theme/shape';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

// Pins are spaced for text of about this size. The list shows the same requests at any size.
const ON_A_PIN = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

/** Small, since a marker hides the map under it from taps. */
export function PlacePin({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={[styles.marker, styles.place]}>
      <Icon name={icon} color="onPrimary" />
    </View>
  );
}

export function PricePin({ pin, isChosen }: { pin: Pin; isChosen: boolean }): ReactElement {
  const { t, language } = useWords();
  const isSeeker = pin.category === 'apt_find';
  const usualTone: Tone = isSeeker ? 'info' : 'primary';
  const { fill, ink } = tones[isChosen ? 'accent' : usualTone];
  return (
    <View style={[styles.marker, styles.price, { backgroundColor: colors[fill] }]}>
      <Row gap={2}>
        {isSeeker && <Icon name="magnify" size={14} color={ink} />}
        <Text step="caption" color={ink} {...ON_A_PIN}>
          {t(`places.pinMethods.${pin.method}`)}
        </Text>
      </Row>
      <Text step={isChosen ? 'cardTitle' : 'badge'} color={ink} {...ON_A_PIN}>
        {shortPrice(pin, language)}
      </Text>
    </View>
  );
}

export function ClusterPin({ count }: { count: number }): ReactElement {
  return (
    <View style={[styles.marker, styles.cluster]}>
      <Text step="strong" {...ON_A_PIN}>
        {groupDigits(count)}
      </Text>
    </View>
  );
}

const tappable = { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, paddingHorizontal: 8 };

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    boxShadow: shadows.floating,
  },
  place: { width: 40, height: 40, backgroundColor: colors.primary },
  price: { ...tappable, paddingVertical: 3, borderRadius: radius.tile },
  cluster: { ...tappable, backgroundColor: colors.highlight },
});
