import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { gazetteer } from '../../config/seoul';
import { useWords } from '../../i18n/words';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const OPENSTREETMAP_TERMS = 'https://www.openstreetmap.org/copyright';

const FULL_CREDITS = ['baseMap', 'complexes', 'borders', 'stations', 'software'] as const;
const SAMPLE_CREDITS = ['sample', 'software'] as const;

export function MapCredits(): ReactElement {
  const { t } = useWords();
  return (
    <>
      {(gazetteer.isSample ? SAMPLE_CREDITS : FULL_CREDITS).map((credit) => (
        <Stack key={credit} gap={6}>
          <Text role="heading" step="cardTitle">
            {t(`places.credits.${credit}.title`)}
          </Text>
          <Text color="secondary">{t(`places.credits.${credit}.body`)}</Text>
        </Stack>
      ))}
      {!gazetteer.isSample && (
        <Button
          look="outlined"
          size="pill"
          icon="open-in-new"
          label={t('places.openStreetMapTerms')}
          onPress={() => Linking.openURL(OPENSTREETMAP_TERMS)}
        />
      )}
    </>
  );
}
