import type { PickedPlace } from '@naranhi/domain/places/picking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { dotted } from '../../utils/dotted';
import { fieldBox } from '../form/Field';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  place: PickedPlace | null;
  onPress(): void;
}

/** Looks like a search box, and holds the picked place once there is one. */
export function PlaceSearchButton({ label, place, onPress }: Props): ReactElement {
  return (
    <Touchable
      aria-label={place ? `${label}: ${dotted(place.complexName, place.address)}` : label}
      onPress={onPress}
      style={[fieldBox.box, styles.box]}
    >
      <Icon name="magnify" size={22} color="control" />
      <Stack grow gap={0}>
        <Text step="input" color={place?.complexName ? 'heading' : 'quiet'}>
          {place?.complexName || label}
        </Text>
        {place?.address !== undefined && <Text step="caption">{place.address}</Text>}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 6 },
});
