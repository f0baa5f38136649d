import { reason } from '@naranhi/domain/api/refusal';
import type { Place } from '@naranhi/domain/places/gazetteer';
import { type Point, toNearestMetre } from '@naranhi/domain/places/geography';
import {
  isListed,
  pickCentreAt,
  type PickedPlace,
  pickHomeAt,
  pickPlace,
  pinAt,
} from '@naranhi/domain/places/picking';
import { type ReactElement, useState } from 'react';

import { gazetteer } from '../../config/seoul';
import { useMapFocus } from '../../hooks/useMapFocus';
import { useWords } from '../../i18n/words';
import { showToast } from '../../utils/toast';
import { Input } from '../form/Input';
import { MapButton } from '../map/MapButton';
import { MapFrame } from '../map/MapFrame';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PlaceSearchButton } from './PlaceSearchButton';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import { usePlaceScene } from './usePlaceScene';

interface Props {
  purpose: 'sell' | 'find';
  place: PickedPlace | null;
  radiusKm?: number;
  onChange(place: PickedPlace): void;
}

export function PlacePicker({ purpose, place, radiusKm, onChange }: Props): ReactElement {
  const { t, explain } = useWords();
  const scene = usePlaceScene(place, radiusKm);
  const { focus, lookAt, lookAtDevice } = useMapFocus(scene.focus);
  const [isSearching, setIsSearching] = useState(false);
  const [nameAwaitingPin, setNameAwaitingPin] = useState<string>();
  const [isShowingArea, setIsShowingArea] = useState(false);
  const typedName = purpose === 'sell' && place ? unlistedNameOf(place) : nameAwaitingPin;
  const awaitsTap = isShowingArea || (typedName !== undefined && !place);

  function placeAt(point: Point): PickedPlace | null {
    if (purpose === 'find') return pickCentreAt(gazetteer, point);
    // A complex that is missing from the list must not turn into its listed neighbour.
    return typedName ? pinAt(gazetteer, point, typedName) : pickHomeAt(gazetteer, point);
  }

  function pickOnMap(lat: number, lng: number): void {
    const picked = placeAt({ lat: toNearestMetre(lat), lng: toNearestMetre(lng) });
    if (!picked) return showToast(explain(reason('outside_seoul')), 'error');
    setIsShowingArea(false);
    onChange(picked);
  }

  function pickFromSearch(found: Place): void {
    // A seller needs a building, so a district or a station only shows where to tap.
    const needsTap = purpose === 'sell' && found.kind !== 'complex';
    setIsShowingArea(needsTap);
    if (needsTap) lookAt(found);
    else onChange(pickPlace(found));
  }

  function typeName(name: string): void {
    if (place) onChange(pinAt(gazetteer, place, name) ?? { ...place, complexName: name });
    else setNameAwaitingPin(name);
  }

  async function centreOnDevice(): Promise<void> {
    if (!(await lookAtDevice())) showToast(t('places.noLocation'), 'error');
  }

  return (
    <Stack>
      <PlaceSearchButton
        label={t(`places.searchFor.${purpose}`)}
        place={place}
        onPress={() => setIsSearching(true)}
      />
      {awaitsTap ? (
        <Notice icon="gesture-tap">{t('places.hints.pin')}</Notice>
      ) : (
        <Text step="caption">{t(`places.hints.${purpose}`)}</Text>
      )}
      <MapFrame {...scene} focus={focus} onPick={pickOnMap}>
        <MapButton icon="crosshairs-gps" label={t('places.myLocation')} onPress={centreOnDevice} />
      </MapFrame>
      {typedName !== undefined && (
        <Stack gap={6}>
          <Text step="capitals" color="control">
            {t('places.complexName')}
          </Text>
          <Input label={t('places.complexName')} value={typedName} onChangeText={typeName} />
        </Stack>
      )}
      {isSearching && (
        <PlaceSearchSheet
          title={t(`places.searchFor.${purpose}`)}
          onPick={pickFromSearch}
          onNotListed={purpose === 'sell' ? typeName : undefined}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Stack>
  );
}

function unlistedNameOf(place: PickedPlace): string | undefined {
  return isListed(gazetteer, place) ? undefined : place.complexName;
}
