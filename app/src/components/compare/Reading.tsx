import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords, type Words } from '../../i18n/words';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { readingOf } from './wording/reading';

const NO_BREAK_SPACE = '\u00a0';

interface Props {
  request: RequestTerms;
  offers: Offer[];
  ratePct: number;
}

/** What a comparison comes to, in one sentence. */
export const Reading = memo(function Reading({ request, offers, ratePct }: Props): ReactElement {
  const words = unbroken(useWords());
  const [before, stressed, after] = readingOf(request, offers, words, ratePct);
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

/** Split over two lines, `12만 5,000원` reads as two amounts. */
function unbroken(words: Words): Words {
  return {
    ...words,
    won: (amount) => words.won(amount).replaceAll(' ', NO_BREAK_SPACE),
    alias: (alias) => words.alias(alias).replaceAll(' ', NO_BREAK_SPACE),
  };
}

const styles = StyleSheet.create({
  stressed: { fontWeight: '800' },
});
