import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { device } from '../../config/runtime';
import { gazetteer } from '../../config/seoul';
import type { MapViewProps } from '../../device/MapView';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { mapColors } from '../../theme/mapColors';
import { GUTTER, radius } from '../../theme/shape';
import { Text } from '../ui/Text';

interface Props extends MapViewProps {
  /** Takes the rest of the screen. Otherwise it is a rounded panel among other content. */
  fills?: boolean;
  /** Controls that float over the map, placed absolutely. */
  children?: ReactNode;
}

/** The map, with the credit that must go wherever it does. */
export function MapFrame({ fills, children, ...map }: Props): ReactElement {
  const { t } = useWords();
  const { MapView } = device();
  return (
    <View style={fills && styles.creditAbove}>
      <View style={[styles.map, fills ? styles.filling : styles.panel]}>
        <MapView {...map} />
        {children}
      </View>
      <Text step="caption" align="right" style={[styles.credit, fills && styles.withinMargins]}>
        {t(gazetteer.isSample ? 'places.sampleMark' : 'places.credit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.surroundings },
  filling: { flex: 1 },
  panel: { height: 240, borderRadius: radius.section, borderWidth: 1, borderColor: colors.field },
  credit: { paddingVertical: 2, paddingHorizontal: 4 },
  withinMargins: { paddingHorizontal: GUTTER },
  creditAbove: { flex: 1, flexDirection: 'column-reverse' },
});
