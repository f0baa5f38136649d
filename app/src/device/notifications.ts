import type { Link } from '@naranhi/domain/notifications/notification';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { colors } from '../theme/colors';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  link: Link;
  /** What Android's settings call these notifications. */
  channelName: string;
}

export interface Notifications {
  requestPermission(): Promise<void>;
  isAllowed(): Promise<boolean>;
  /** Does nothing without permission. */
  show(notification: LocalNotification): Promise<void>;
  clear(): Promise<void>;
  /** Reports taps until the function that it gives is called, the one that started the app too. */
  onTap(open: (link: Link) => void): () => void;
}

let openLink: ((link: Link) => void) | undefined;
/** A tap that came before anyone was listening. */
let earlyTap: Link | undefined;
/** Android can report the tap that started the app twice: when asked, and as an event. */
let lastTappedId: string | undefined;

function handleTap(notification: Notification | undefined): void {
  if (!notification || notification.id === lastTappedId) return;
  lastTappedId = notification.id;
  const link = notification.data as Link | undefined;
  if (link && openLink) openLink(link);
  else earlyTap = link;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) handleTap(detail.notification);
}

// notifee wants these registered as the bundle loads.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
// iOS reports the tap that started the app as an event, and Android must be asked.
if (Platform.OS === 'android') {
  void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));
}

async function isAllowed(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export const notifications: Notifications = {
  isAllowed,

  async requestPermission() {
    await notifee.requestPermission();
  },

  async show({ id, title, body, link, channelName }) {
    if (!(await isAllowed())) return;
    if (id === lastTappedId) lastTappedId = undefined;
    // notifee is silent on both platforms unless a sound is named.
    const sound = 'default';
    const channel = { id: 'news', name: channelName, importance: AndroidImportance.HIGH, sound };
    await notifee.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: link,
      ios: { sound },
      android: {
        channelId: await notifee.createChannel(channel),
        smallIcon: 'ic_notification',
        color: colors.primary,
        pressAction: { id: 'default' },
      },
    });
  },

  clear: () => notifee.cancelAllNotifications(),

  onTap(open) {
    openLink = open;
    if (earlyTap) open(earlyTap);
    earlyTap = undefined;
    return () => (openLink = undefined);
  },
};

// Android reads a notification as HTML, and a chat message is somebody else's text.
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
