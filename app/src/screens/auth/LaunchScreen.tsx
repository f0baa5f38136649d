import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';

import { BrandMark } from '../../components/ui/BrandMark';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';

/** Shown only while the stored session is read. */
export function LaunchScreen(): ReactElement {
  const { t } = useWords();
  return (
    <Stack grow align="center" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <BrandMark size={96} />
      <Text step="pageTitle" color="onPrimary" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text color="onPrimarySoft">{t('common.tagline')}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'center', backgroundColor: colors.primary },
  name: { marginTop: 12, letterSpacing: 4, textTransform: 'uppercase' },
});
