/** `startedBy` is the link of a notification whose tap started the app. */
export function fakeNotifications({ isAllowed = true, startedBy } = {}) {
  const fake = {
    shown: [],
    tap: undefined,
    requestPermission: jest.fn(async () => {}),
    isAllowed: async () => isAllowed,
    show: async (notification) => void fake.shown.push(notification),
    clear: async () => void fake.shown.splice(0),
    onTap(open) {
      fake.tap = ({ link }) => open(link);
      if (startedBy) open(startedBy);
      return () => (fake.tap = undefined);
    },
  };
  return fake;
}
