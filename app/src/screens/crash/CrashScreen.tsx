import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Body } from '../../components/ui/Body';
import { EmptyState } from '../../components/ui/EmptyState';
import { BrandHeader } from '../../components/ui/Headers';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { useWords } from '../../i18n/words';

export function CrashScreen({ onStartAgain }: { onStartAgain(): unknown }): ReactElement {
  const { t } = useWords();
  return (
    <Screen header={<BrandHeader />}>
      <Body>
        <Stack style={styles.centre}>
          <EmptyState
            icon="alert-circle-outline"
            title={t('crash.title')}
            detail={t('crash.detail')}
            action={{ label: t('crash.startAgain'), onPress: onStartAgain }}
          />
        </Stack>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center' },
});
