import { once } from 'node:events';

import { offerOn, post } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { holdTable, startServer } from './support/production';

/** Tells the server to stop while an offer to this owner is waiting to be written. */
async function stopDuringOfferTo(owner, server) {
  const request = await post(owner);
  const seller = await server.person('phone_seller');
  const hold = await holdTable('offers');
  const offer = offerOn(request, seller);
  await hold.untilAwaited();

  const exitCode = server.stop();
  await expect.poll(() => server.log.join()).toContain('stopping');
  hold.release();
  return { offer: await offer, exitCode: await exitCode };
}

test.each(['SIGTERM', 'SIGINT'])('%s stops an idle server cleanly', async (signal) => {
  const server = await startServer();

  expect(await server.stop(signal)).toBe(0);
});

test('a call in flight is answered before the server stops', async () => {
  const server = await startServer();

  const outcome = await stopDuringOfferTo(await server.person('consumer'), server);

  expect(outcome).toMatchObject({ offer: { priceKrw: 600_000 }, exitCode: 0 });
});

test('the event of a call in flight still reaches an app on another process', async () => {
  const [leaving, staying] = await Promise.all([startServer(), startServer()]);
  const owner = await staying.person('consumer');
  const socket = await staying.connect(owner);

  const { offer } = await stopDuringOfferTo(owner, leaving);

  await expect.poll(() => socket.received('offer:new')).toMatchObject([{ offerId: offer.id }]);
});

test('an app whose server stops keeps trying to reconnect', async () => {
  const server = await startServer();
  const socket = await server.connect(await server.person('consumer'));

  await Promise.all([once(socket, 'disconnect'), server.stop()]);

  expect(socket.active).toBe(true);
});
