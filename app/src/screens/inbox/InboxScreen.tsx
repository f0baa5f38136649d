import type { ReactElement } from 'react';

import { NotificationCard } from '../../components/inbox/NotificationCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedHeader } from '../../components/ui/Headers';
import { PagedList } from '../../components/ui/PagedList';
import { PermissionDenied } from '../../components/ui/PermissionDenied';
import { Screen } from '../../components/ui/Screen';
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
        header={
          areOff ? <PermissionDenied icon="bell-off-outline" message={t('inbox.off')} /> : undefined
        }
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
