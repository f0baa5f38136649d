import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { use, useEffect } from 'react';

import { device } from '../config/runtime';
import type { LocalNotification } from '../device/notifications';
import { useWords } from '../i18n/words';
import { isShownBy, openLink } from '../navigation/links';
import { usePhoneStore } from '../stores/phone.store';
import { describeNotice } from '../utils/describeNotice';
import { useIsInForeground } from './useIsInForeground';
import { useServerEvent } from './useServerEvent';
import { useUserId } from './useSession';

/** On these screens the user starts to wait for news, so the first of them asks to notify. */
const WAITING_SCREENS = ['RequestDetail', 'OfferDetail', 'DealRoom', 'Console'];

/** Shows what arrives over the socket as a notification, and opens its screen on a tap. */
export function useLocalNotifications(): void {
  const words = useWords();
  const userId = useUserId();
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  const isInForeground = useIsInForeground();

  function show(notification: Omit<LocalNotification, 'channelName'>): void {
    if (isInForeground && isShownBy(container?.getCurrentRoute(), notification.link)) return;
    void device().notifications.show({ ...notification, channelName: words.t('inbox.channel') });
  }

  useServerEvent('notification:new', (notification) =>
    show({ id: notification.id, link: notification.link, ...describeNotice(notification, words) }),
  );
  useServerEvent('message:new', ({ chatId, dealId, senderId, body }) => {
    if (senderId === userId) return;
    // With the chat's id, each message replaces the last.
    show({
      id: chatId,
      link: { to: 'deal', id: dealId },
      title: words.t('inbox.newMessage'),
      body,
    });
  });

  useEffect(
    () => device().notifications.onTap((link) => navigation.dispatch(openLink(link))),
    [navigation],
  );

  useEffect(
    () =>
      container?.addListener('state', () => {
        const isWaiting = WAITING_SCREENS.includes(container.getCurrentRoute()?.name ?? '');
        if (!isWaiting || usePhoneStore.getState().hasAskedToNotify) return;
        usePhoneStore.setState({ hasAskedToNotify: true });
        void device().notifications.requestPermission();
      }),
    [container],
  );
}

/** Whether the user has said no. It is checked again on each return from Settings. */
export function useAreNotificationsOff(): boolean {
  const hasAsked = usePhoneStore((state) => state.hasAskedToNotify);
  const { data: isAllowed } = useQuery({
    queryKey: ['notificationsAllowed'],
    queryFn: () => device().notifications.isAllowed(),
    staleTime: 0,
  });
  return hasAsked && isAllowed === false;
}
