import { DAY, HOUR } from '@naranhi/domain/common/time';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import {
  activeDeal,
  close,
  kindsToldTo,
  offerOn,
  openRequest,
  requestWithOffers,
} from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { read } from './steps';

describe('closing', () => {
  test('the owner closes an open request', async () => {
    const { owner, request } = await openRequest(market);

    expect((await close(owner, request)).status).toBe('closed');
  });

  test('its live offers are declined', async () => {
    const { owner, request, sender, offer } = await requestWithOffers(market);

    await close(owner, request);

    expect((await sender.call(offersApi.read, { id: offer.id })).status).toBe('declined');
  });

  test('their senders are told once, though the call is repeated', async () => {
    const { owner, request, sender } = await requestWithOffers(market);
    await close(owner, request);

    await close(owner, request);

    expect(await kindsToldTo(sender)).toEqual(['offer_lapsed']);
  });

  test('only the owner closes', async () => {
    const { request } = await openRequest(market);

    const refusal = await refusalOf(close(await market.person('consumer'), request));

    expect(refusal).toMatchObject({ status: 403, code: 'not_request_owner' });
  });

  test('a request with a selected offer cannot be closed', async () => {
    const { owner, request } = await activeDeal(market);

    const refusal = await refusalOf(close(owner, request));

    expect(refusal).toMatchObject({ status: 409, code: 'request_selected' });
  });
});

describe.each(['before', 'after'])('past its 14 days, %s the expiry job has run', (when) => {
  async function expiredRequest() {
    const scene = await requestWithOffers(market);
    market.clock.advance(14 * DAY);
    if (when === 'after') await market.runJobs();
    return scene;
  }

  test('a request is expired', async () => {
    const { owner, request } = await expiredRequest();

    expect((await read(owner, request)).status).toBe('expired');
  });

  test('its offers are declined', async () => {
    const { sender, offer } = await expiredRequest();

    expect((await sender.call(offersApi.read, { id: offer.id })).status).toBe('declined');
  });

  test('sellers no longer find it', async () => {
    const { sender } = await expiredRequest();

    expect((await sender.call(requestsApi.browse)).items).toEqual([]);
  });

  test('it takes no offer', async () => {
    const { request } = await expiredRequest();

    const refusal = await refusalOf(offerOn(request, await market.person('phone_seller')));

    expect(refusal).toMatchObject({ status: 409, code: 'request_expired' });
  });

  test('it cannot be closed', async () => {
    const { owner, request } = await expiredRequest();

    const refusal = await refusalOf(close(owner, request));

    expect(refusal).toMatchObject({ status: 409, code: 'request_expired' });
  });
});

describe('the expiry job', () => {
  test('leaves a request in its last hour open', async () => {
    const { owner, request } = await openRequest(market);
    market.clock.advance(14 * DAY - HOUR);

    await market.runJobs();

    expect((await read(owner, request)).status).toBe('open');
  });

  test('leaves a selected request selected', async () => {
    const { owner, request } = await activeDeal(market);
    market.clock.advance(14 * DAY);

    await market.runJobs();

    expect((await read(owner, request)).status).toBe('selected');
  });

  test('tells the owner once, though it runs twice at the same moment', async () => {
    const { owner } = await openRequest(market);
    market.clock.advance(14 * DAY);

    await Promise.all([market.runJobs(), market.runJobs()]);

    expect(await kindsToldTo(owner)).toEqual(['request_expired']);
  });

  test('tells the senders of live offers', async () => {
    const { sender } = await requestWithOffers(market);
    market.clock.advance(14 * DAY);

    await market.runJobs();

    expect(await kindsToldTo(sender)).toEqual(['offer_lapsed']);
  });
});
