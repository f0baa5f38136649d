import { dealsApi } from '@naranhi/domain/deals/api';
import { activeDeal } from '@naranhi/domain/test/steps';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

async function openDealRoom() {
  const scene = await activeDeal(market);
  await openApp(scene.owner);
  await tap(new RegExp(scene.sender.displayName));
  return scene;
}

test('what is written reaches the other party', async () => {
  const { sender, deal } = await openDealRoom();

  await type('Write a message', 'Could I come on Saturday?');
  await tap('Send');

  await waitFor(async () =>
    expect(await sender.call(dealsApi.read, { id: deal.id })).toMatchObject({ unreadCount: 1 }),
  );
});

test('a message shows as sending from its first moment, and not as "not sent"', async () => {
  await openDealRoom();
  await type('Write a message', 'Could I come on Saturday?');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(screen.getByText('Sending…')).toBeVisible();
});

test('the call button dials the other party', async () => {
  const { sender } = await openDealRoom();

  await tap(`Call ${sender.displayName}`);

  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${sender.phone}`);
});

test('the owner marks the deal completed', async () => {
  await openDealRoom();
  await screen.findByLabelText('Write a message');

  await tap('More');
  await tap(/Mark as completed/);
  await tap('Yes, it is done');

  expect(await screen.findByText('Completed')).toBeVisible();
});

test("when the other party cancels, their reason takes the composer's place", async () => {
  const { sender, deal } = await openDealRoom();

  await sender.call(dealsApi.cancel, { id: deal.id, body: { reason: 'Out of stock' } });

  expect(await screen.findByText(/cancelled this deal: Out of stock/)).toBeVisible();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});
