import { notificationsApi } from '@naranhi/domain/notifications/api';
import { offerOn, requestWithOffers, select } from '@naranhi/domain/test/steps';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { socket } from '../../src/api/socket';
import { fakeNotifications } from '../fakes/notifications';
import { market } from '../support/market';
import { openApp, tap } from '../support/openApp';

async function openConnected(person, options) {
  const { notifications } = await openApp(person, { notifications: fakeNotifications(options) });
  await waitFor(() => expect(socket().connected).toBe(true));
  return notifications;
}

test('a new offer is shown as a notification, under its alias', async () => {
  const { owner, request } = await requestWithOffers(market, { offers: [] });
  const notifications = await openConnected(owner);

  const { alias } = await offerOn(request, await market.person('phone_seller'));

  const body = `${alias} sent an offer for Galaxy S26.`;
  await waitFor(() => expect(notifications.shown).toMatchObject([{ title: 'New offer', body }]));
});

test('nothing is shown for the screen in view', async () => {
  const { owner, request } = await requestWithOffers(market, { offers: [] });
  const notifications = await openConnected(owner);
  await tap(/Galaxy S26/);

  const { alias } = await offerOn(request, await market.person('phone_seller'));

  await screen.findByText(alias);
  expect(notifications.shown).toEqual([]);
});

test('a tap on the news of being selected opens the deal room', async () => {
  const { owner, sender, offer } = await requestWithOffers(market);
  const notifications = await openConnected(sender);
  await select(owner, offer);
  await waitFor(() => expect(notifications.shown).toHaveLength(1));

  act(() => notifications.tap(notifications.shown[0]));

  expect(await screen.findByText('Deal room')).toBeVisible();
});

describe('a tap that opens a screen', () => {
  async function tapWhileOpen(opener) {
    const notifications = await openConnected(await market.person('consumer'));
    await tap('Profile', 'tab');
    await tap(opener);
    act(() => notifications.tap({ link: { to: 'membership' } }));
  }

  test('leaves no sheet covering it', async () => {
    await tapWhileOpen(/^Language/);

    expect(await screen.findByText('Your plan')).toBeVisible();
  });

  test('leaves no question hanging over it', async () => {
    await tapWhileOpen('Sign out');

    await screen.findByText('Your plan', { includeHiddenElements: true });
    expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
  });
});

test('a tap that starts the app opens its screen', async () => {
  const { owner, request, offer } = await requestWithOffers(market);

  await openConnected(owner, { startedBy: { to: 'request', id: request.id } });

  expect(await screen.findByText(offer.alias)).toBeVisible();
});

test('permission is not asked at launch', async () => {
  const notifications = await openConnected(await market.person('consumer'));

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('permission is asked on first waiting for offers', async () => {
  const { owner } = await requestWithOffers(market);
  const notifications = await openConnected(owner);

  await tap(/Galaxy S26/);

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('once permission is denied, the inbox leads to Settings', async () => {
  const { owner } = await requestWithOffers(market);
  await openConnected(owner, { isAllowed: false });
  await tap(/Galaxy S26/);
  await tap('Back');

  await tap(/^Notifications/);
  await tap('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("opening the inbox clears the bell's count", async () => {
  await openApp((await requestWithOffers(market)).owner);

  await tap('Notifications, 1 unread');
  await screen.findByText('New offer');
  await tap('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeVisible();
});

test('news stays unread while another screen covers the inbox', async () => {
  const { owner, request } = await requestWithOffers(market);
  await openConnected(owner);
  await tap(/^Notifications/);
  await tap(/New offer/);

  const { alias } = await offerOn(request, await market.person('phone_seller'));
  await screen.findByText(new RegExp(`^${alias} sent`), { includeHiddenElements: true });

  await waitFor(async () =>
    expect(await owner.call(notificationsApi.unread)).toEqual({ count: 1 }),
  );
});

test('an entry in the inbox opens its screen', async () => {
  const { owner, offer } = await requestWithOffers(market);
  await openApp(owner);

  await tap(/^Notifications/);
  await tap(/New offer/);

  expect(await screen.findByText(offer.alias)).toBeVisible();
});
