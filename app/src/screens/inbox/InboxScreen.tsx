import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { NotificationCard } from '../../components/inbox/NotificationCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedHeader } from '../../components/ui/Headers';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { useInbox } from '../../hooks/useInbox';
import { useAreNotificationsOff } from '../../hooks/useLocalNotifications';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import { openLink } from '../../navigation/links';
import type { ScreenProps } from '../../navigation/routes';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useWords();
  const now = useNow();
  const { notifications, newIds } = useInbox();
  const areOff = useAreNotificationsOff();

  return (
    <Screen header={<PushedHeader title={t('inbox.title')} />}>
      <PagedList
        pages={notifications}
        header={areOff ? <TurnOnInSettings /> : undefined}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            isNew={!notification.isRead || newIds.includes(notification.id)}
            now={now}
            onPress={() => navigation.dispatch(openLink(notification.link))}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('inbox.empty')}
            detail={t('inbox.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}

function TurnOnInSettings(): ReactElement {
  const { t } = useWords();
  return (
    <Stack gap={8}>
      <Notice icon="bell-off-outline">{t('inbox.off')}</Notice>
      <Button
        look="outlined"
        size="small"
        label={t('inbox.openSettings')}
        onPress={() => Linking.openSettings()}
      />
    </Stack>
  );
}
