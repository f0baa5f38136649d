import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NO_BREAK_SPACE, useWords } from '../../i18n/words';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { readingOf } from './wording/reading';

interface Props {
  request: RequestTerms;
  offers: Offer[];
  ratePct: number;
}

/** What a comparison comes to, in one sentence. */
export const Reading = memo(function Reading({ request, offers, ratePct }: Props): ReactElement {
  const words = useWords();
  const alias = (name: string): string => words.alias(name).replace(' ', NO_BREAK_SPACE);
  const [before, stressed, after] = readingOf(request, offers, { ...words, alias }, ratePct);
  return (
    <Notice icon="lightbulb-on-outline">
      <Text step="small">{before}</Text>
      <Text step="small" color="heading" style={styles.stressed}>
        {stressed}
      </Text>
      <Text step="small">{after}</Text>
    </Notice>
  );
});

const styles = StyleSheet.create({
  stressed: { fontWeight: '800' },
});
