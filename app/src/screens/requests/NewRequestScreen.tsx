import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CategoryPicker } from '../../components/requests/form/CategoryPicker';
import { HowItWorks } from '../../components/requests/form/HowItWorks';
import { Screen } from '../../components/ui/Screen';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { BLANK_REQUEST } from '../../utils/requestValues';
import { PostingForm } from './PostingForm';
import { PostingHeader } from './PostingHeader';

export function NewRequestScreen({ route }: ScreenProps<'NewRequest'>): ReactElement {
  const { t } = useWords();
  const given = route.params.category;
  const [category, setCategory] = useState(given);
  const picker = !given && <CategoryPicker chosen={category} onChoose={setCategory} />;

  return (
    <Screen
      header={
        <PostingHeader title={t(given ? `market.categories.${given}` : 'requests.titles.new')} />
      }
    >
      {category ? (
        <PostingForm key={category} category={category} initial={BLANK_REQUEST} intro={picker} />
      ) : (
        <ScrollView contentContainerStyle={styles.choosing}>
          {picker}
          <HowItWorks />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A form's own margins, so that the tiles stay put when one is chosen.
  choosing: { gap: 16, padding: 16 },
});
