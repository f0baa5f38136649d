import type { BrowseFilters } from '@naranhi/domain/requests/browse';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { GUTTER } from '../../theme/shape';
import { describeFilters } from '../../utils/describeFilters';
import { Chip } from '../ui/Chips';

interface Props {
  filters: BrowseFilters;
  onChange(filters: BrowseFilters): void;
}

/** A chip for each filter in use. A tap removes it. */
export function ActiveFilters({ filters, onChange }: Props): ReactElement {
  const words = useWords();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {describeFilters(filters, words).map(({ name, label }) => (
        <Chip
          key={name}
          isChosen
          role="checkbox"
          icon="close"
          label={label}
          onPress={() => onChange({ ...filters, [name]: undefined })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER },
});
