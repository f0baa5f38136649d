import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/ui/IconButton';
import { useUnreadCount } from '../../hooks/useInbox';
import { useWords } from '../../i18n/words';

export function InboxBell(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      tone="plain"
      label={t('inbox.bell', { count })}
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
