import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { EmptyState } from '../ui/EmptyState';

export function NoOffersYet(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="send-outline"
      title={t('offers.none')}
      detail={t('offers.noneDetail')}
      action={{
        label: t('offers.findRequest'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true }),
      }}
    />
  );
}
