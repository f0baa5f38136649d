import { chatApi } from '@naranhi/domain/chat/api';
import { activeDeal } from '@naranhi/domain/test/steps';
import { waitFor } from '@testing-library/react-native';

import { socket } from '../../src/api/socket';
import { sendThroughOutbox } from '../../src/hooks/useOutbox';
import { useUnsentStore } from '../../src/stores/unsent.store';
import { market } from '../support/market';
import { openApp } from '../support/openApp';

test('a message written as the connection returns comes after those that were waiting', async () => {
  const { owner, deal } = await activeDeal(market);
  const write = (body) => sendThroughOutbox(deal.chatId, body);
  await openApp(owner);
  await waitFor(() => expect(socket().connected).toBe(true));
  socket().disconnect();
  write('One');
  write('Two');

  socket().once('connect', () => write('Three'));

  await waitFor(() => expect(useUnsentStore.getState().messages).toEqual([]));
  const { items } = await owner.call(chatApi.messages, { id: deal.chatId });
  expect(items.map(({ body }) => body)).toEqual(['One', 'Two', 'Three']);
});
