import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { useWords } from '../../i18n/words';

export function DealRoomButton({ dealId }: { dealId: string }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Button
      icon="forum-outline"
      label={t('requestDetail.openDealRoom')}
      onPress={() => navigation.navigate('DealRoom', { id: dealId })}
    />
  );
}
