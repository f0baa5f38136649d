import { groupDigits } from '@naranhi/domain/common/money';
import type { Place } from '@naranhi/domain/places/gazetteer';
import { searchPlaces } from '@naranhi/domain/places/search';
import { memo, type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { gazetteer } from '../../config/seoul';
import { useWords, type Words } from '../../i18n/words';
import { dotted } from '../../utils/dotted';
import { Input } from '../form/Input';
import { Button } from '../ui/Button';
import { IconDisc, type IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS: Record<Place['kind'], IconName> = {
  district: 'map-outline',
  neighbourhood: 'map-marker-outline',
  station: 'subway-variant',
  complex: 'home-city-outline',
};

/** Enough to fill the space above the keyboard. Every keystroke redraws them. */
const SHOWN_AT_FIRST = 8;

interface Props {
  title: string;
  onPick(place: Place): void;
  /** Offers to go on with what was typed, as the name of a complex that the list lacks. */
  onNotListed?(name: string): void;
  onClose(): void;
}

export function PlaceSearchSheet({ title, ...props }: Props): ReactElement {
  return (
    <Sheet isTall title={title} onClose={props.onClose}>
      <PlaceSearch {...props} />
    </Sheet>
  );
}

/** Holds what is typed, so that a keystroke does not redraw the sheet around it. */
function PlaceSearch({ onPick, onNotListed, onClose }: Omit<Props, 'title'>): ReactElement {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  // The letter is drawn first, and a search that the next one overtakes is dropped.
  const query = useDeferredValue(typed);
  const [showsAll, setShowsAll] = useState(false);
  const found = useMemo(() => searchPlaces(gazetteer.places, query), [query]);
  const shown = showsAll ? found : found.slice(0, SHOWN_AT_FIRST);

  function search(text: string): void {
    setTyped(text.trim());
    setShowsAll(false);
  }

  const closeAfter = useCallback(
    (choose: () => void) => {
      choose();
      Keyboard.dismiss();
      onClose();
    },
    [onClose],
  );
  const pick = useCallback((place: Place) => closeAfter(() => onPick(place)), [closeAfter, onPick]);

  return (
    <>
      <Input
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        icon="magnify"
        label={t('places.search')}
        placeholder={t('places.searchPlaceholder')}
        returnKeyType="search"
        maxLength={60}
        onChangeText={search}
      />
      {found.length === 0 ? (
        <Text aria-live="polite" color="secondary">
          {t(query === '' ? 'places.searchHelp' : 'places.nothingFound')}
        </Text>
      ) : (
        <View>
          {shown.map((place, index) => (
            <PlaceRow key={index} place={place} onPick={pick} />
          ))}
          {shown.length < found.length && (
            <Button
              look="plain"
              size="pill"
              label={t('common.more')}
              onPress={() => setShowsAll(true)}
            />
          )}
        </View>
      )}
      {onNotListed && query !== '' && (
        <Button
          look="outlined"
          size="pill"
          icon="map-marker-plus-outline"
          label={t('places.notListed')}
          onPress={() => closeAfter(() => onNotListed(typed))}
        />
      )}
      {gazetteer.isSample && <Notice>{t('places.sampleNotice')}</Notice>}
    </>
  );
}

/** Memoised, since the next letter often leaves the first places as they were. */
const PlaceRow = memo(function PlaceRow({
  place,
  onPick,
}: Pick<Props, 'onPick'> & { place: Place }): ReactElement {
  const { label, detail } = describePlace(place, useWords());
  return (
    <Touchable onPress={() => onPick(place)} style={styles.row}>
      <IconDisc name={ICONS[place.kind]} tone="plain" />
      <Stack grow gap={0}>
        <Text step="input">{label}</Text>
        <Text step="caption">{detail}</Text>
      </Stack>
    </Touchable>
  );
});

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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 8 },
});
