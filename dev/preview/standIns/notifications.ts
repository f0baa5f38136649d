import type { Notifications } from '../../../app/src/device/notifications';

let openLink: Parameters<Notifications['onTap']>[0] | undefined;

/** The browser's own notifications. */
export const notifications: Notifications = {
  requestPermission: async () => void (await Notification.requestPermission()),
  isAllowed: async () => Notification.permission === 'granted',
  async show({ id, title, body, link }) {
    new Notification(title, { body, tag: id }).addEventListener('click', () => openLink?.(link));
  },
  clear: async () => {},
  onTap(open) {
    openLink = open;
    return () => (openLink = undefined);
  },
};
