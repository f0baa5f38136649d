import { type Cluster, formatCount, type Pin } from '@naranhi/domain/map/pins';
import { shortPrice } from '@naranhi/domain/map/shortPrice';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useWords } from '../../i18n/words';
import { type Color, colors, type Tone, tones } from '../../theme/colors';
import { radius, shadows, TOUCH_TARGET } from '../../theme/shape';
import { Icon, type IconName } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

// Pins are spaced for text of about this size. The list shows the same requests at any size.
const ON_A_PIN = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

export function PlacePin({ icon }: { icon: IconName }): ReactElement {
  return (
    <Balloon fill="primary" shape={styles.round}>
      <Icon name={icon} size={22} color="onPrimary" />
    </Balloon>
  );
}

export function PricePin({ pin, isChosen }: { pin: Pin; isChosen: boolean }): ReactElement {
  const { t, language } = useWords();
  const isSeeker = pin.category === 'apt_find';
  const usualTone: Tone = isSeeker ? 'info' : 'primary';
  const { fill, ink } = tones[isChosen ? 'accent' : usualTone];
  return (
    <Balloon fill={fill} shape={styles.oblong}>
      <Row gap={2}>
        {isSeeker && <Icon name="magnify" size={14} color={ink} />}
        <Text step="caption" color={ink} {...ON_A_PIN}>
          {t(`places.pinMethods.${pin.method}`)}
        </Text>
      </Row>
      <Text step={isChosen ? 'cardTitle' : 'badge'} color={ink} {...ON_A_PIN}>
        {shortPrice(pin, language)}
      </Text>
    </Balloon>
  );
}

export function ClusterPin({ cluster }: { cluster: Cluster }): ReactElement {
  return (
    <Balloon fill="highlight" shape={styles.round}>
      <Text step="strong" {...ON_A_PIN}>
        {formatCount(cluster)}
      </Text>
    </Balloon>
  );
}

/** Points down at its place, which leaves the map's own name for the place in view. */
function Balloon(props: { fill: Color; shape: ViewStyle; children: ReactNode }): ReactElement {
  const fill = { backgroundColor: colors[props.fill] };
  return (
    <Stack aria-hidden gap={0} align="center">
      <View style={[styles.body, props.shape, fill]}>{props.children}</View>
      <View style={[styles.tip, fill]} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  body: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderWidth: 2,
    borderColor: colors.card,
    boxShadow: shadows.floating,
  },
  round: { borderRadius: radius.pill },
  oblong: { borderRadius: radius.tile },
  tip: {
    width: 10,
    height: 10,
    marginTop: -7,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.card,
    transform: [{ rotate: '45deg' }],
  },
});
