import { groupDigits } from '@naranhi/domain/common/money';
import type { Place } from '@naranhi/domain/places/gazetteer';
import { searchPlaces } from '@naranhi/domain/places/search';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { gazetteer } from '../../config/seoul';
import { useWords, type Words } from '../../i18n/words';
import { dotted } from '../../utils/describeRequest';
import { Input } from '../form/Input';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const ICONS: Record<Place['kind'], IconName> = {
  district: 'map-outline',
  neighbourhood: 'map-marker-outline',
  station: 'subway-variant',
  complex: 'home-city-outline',
};

interface Props {
  title: string;
  onPick(place: Place): void;
  /** Offers to go on with what was typed, as the name of a complex that the list lacks. */
  onNotListed?(name: string): void;
  onClose(): void;
}

export function PlaceSearchSheet({ title, onPick, onNotListed, onClose }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const found = useMemo(() => searchPlaces(gazetteer.places, query), [query]);

  function closeAfter(choose: () => void): void {
    choose();
    Keyboard.dismiss();
    onClose();
  }

  return (
    <Sheet isTall title={title} onClose={onClose}>
      <Input
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        icon="magnify"
        label={t('places.search')}
        placeholder={t('places.searchPlaceholder')}
        returnKeyType="search"
        maxLength={60}
        onChangeText={setTyped}
      />
      {found.length === 0 ? (
        <Text aria-live="polite" color="secondary">
          {t(query === '' ? 'places.searchHelp' : 'places.nothingFound')}
        </Text>
      ) : (
        <View>
          {found.map((place, index) => (
            <MenuRow
              key={index}
              icon={ICONS[place.kind]}
              {...describePlace(place, words)}
              onPress={() => closeAfter(() => onPick(place))}
            />
          ))}
        </View>
      )}
      {onNotListed && query !== '' && (
        <Button
          look="outlined"
          size="pill"
          icon="map-marker-plus-outline"
          label={t('places.notListed')}
          onPress={() => closeAfter(() => onNotListed(query))}
        />
      )}
      {gazetteer.isSample && <Notice>{t('places.sampleNotice')}</Notice>}
    </Sheet>
  );
}

function describePlace(place: Place, words: Words): { label: string; detail: string } {
  const { t, language } = words;
  const { kind, name, nameEn, households } = place;
  const district = words.district(place.district);
  if (kind === 'complex') {
    const size =
      households !== undefined && t('places.households', { total: groupDigits(households) });
    return { label: name, detail: dotted(district, place.dong, size) };
  }
  return {
    label: dotted(name, language === 'en' && nameEn),
    detail: dotted(t(`places.kinds.${kind}`), kind !== 'district' && district),
  };
}
