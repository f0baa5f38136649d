const mockNotifee = {
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
  getInitialNotification: async () => null,
  getNotificationSettings: async () => ({ authorizationStatus: 1 }),
  createChannel: async ({ id }) => id,
  displayNotification: async () => {},
};
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: mockNotifee,
}));

const link = { to: 'deal', id: 'deal-1' };
const message = { id: 'chat-1', title: 'New message', body: 'Hello', link, channelName: 'News' };

function startAfresh() {
  jest.resetModules();
  return jest.requireActual('../../src/device/notifications').notifications;
}

function reportTap() {
  const { EventType } = jest.requireMock('@notifee/react-native');
  const [handleEvent] = mockNotifee.onBackgroundEvent.mock.lastCall;
  handleEvent({ type: EventType.PRESS, detail: { notification: { id: message.id, data: link } } });
}

test('a tap that comes before the screens are ready is kept for them', () => {
  const notifications = startAfresh();
  const open = jest.fn();

  reportTap();
  notifications.onTap(open);

  expect(open.mock.calls).toEqual([[link]]);
});

test('a tap that is reported twice opens its screen once', () => {
  const open = jest.fn();
  startAfresh().onTap(open);

  reportTap();
  reportTap();

  expect(open).toHaveBeenCalledTimes(1);
});

test("a chat's next message can be tapped as well", async () => {
  const notifications = startAfresh();
  const open = jest.fn();
  notifications.onTap(open);
  reportTap();

  await notifications.show(message);
  reportTap();

  expect(open).toHaveBeenCalledTimes(2);
});
