import { MAX_SEARCH_LENGTH } from '@naranhi/domain/community/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { GUTTER } from '../../theme/shape';
import { Input } from '../form/Input';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Stack';

interface Props {
  onSearch(search: string): void;
  onClose(): void;
}

/** Searches on the return key, since a half-typed Hangul syllable would match nothing. */
export function SearchHeader({ onSearch, onClose }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Row style={styles.header}>
      <Stack grow>
        <Input
          autoFocus
          icon="magnify"
          label={t('community.search')}
          placeholder={t('community.search')}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          returnKeyType="search"
          onSubmitEditing={({ nativeEvent }) => onSearch(nativeEvent.text)}
        />
      </Stack>
      <IconButton icon="close" tone="plain" label={t('community.endSearch')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: GUTTER },
});
