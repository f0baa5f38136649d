import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import {
  inDays,
  monthly,
  phoneOffer,
  phoneRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import { activeDeal, requestWithOffers } from '@naranhi/domain/test/steps';
import { screen } from '@testing-library/react-native';

import { useDraftsStore } from '../../src/stores/drafts.store';
import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

/** Posts a request, and opens Send offer on it from the top of Browse. */
async function startOffer(role = 'phone_seller', terms = phoneRequest(), details = {}) {
  const { owner, request } = await requestWithOffers(market, { terms, offers: [] });
  await openApp(await market.person(role, details));
  await tap('Browse', 'tab');
  await tap(new RegExp(request.ownerAlias));
  await tap('Send offer');
  await screen.findByText('Your terms');
  return {
    edit: (body) => owner.call(requestsApi.edit, { id: request.id, body }),
    received: async () => (await owner.call(offersApi.received, { id: request.id })).items,
  };
}

async function typeContract() {
  await type('Device price', '30만');
  await type('Monthly fee', '65,000');
  await type('Contract length', '24');
}

async function send() {
  await tap('Send offer');
  await screen.findByText('Withdraw offer');
}

test("a phone's total follows the typing", async () => {
  await startOffer();

  await typeContract();

  expect(screen.getByText('₩300,000 + ₩65,000 × 24')).toBeVisible();
  expect(screen.getAllByText('₩1,860,000')[0]).toBeVisible();
});

test('Browse marks a request once I have answered it', async () => {
  await startOffer();
  await typeContract();
  await send();

  await tap('Back');
  await tap('Back');

  expect(await screen.findByText('You offered')).toBeVisible();
});

test('an offer left unsent is there on coming back', async () => {
  await startOffer();
  await typeContract();
  await tap('Back');

  await tap('Send offer');

  expect(await screen.findByLabelText('Device price')).toHaveDisplayValue('30만');
});

test('an offer left unsent can be discarded', async () => {
  await startOffer();
  await typeContract();
  await tap('Back');
  await tap('Send offer');

  await tap('Discard');
  await tap('Discard draft');

  expect(screen.getByLabelText('Device price')).toHaveDisplayValue('');
});

test('an offer whose reply was lost can be withdrawn and sent anew', async () => {
  const request = await startOffer();
  await typeContract();
  const draftsLeftByLostReply = useDraftsStore.getState();
  await send();
  useDraftsStore.setState(draftsLeftByLostReply);
  await tap('Withdraw offer');
  await tap('Withdraw');
  await tap('Send a new offer');

  await send();

  expect(await request.received()).toContainEqual(expect.objectContaining({ status: 'sent' }));
});

test('a sender is shown the new terms of a request that was edited meanwhile', async () => {
  const request = await startOffer();
  await typeContract();
  await request.edit(phoneRequest({}, { notes: 'Silver only' }));

  await tap('Send offer');

  expect(await screen.findByText('Silver only')).toBeOnTheScreen();
  expect(await request.received()).toEqual([]);
});

test('after an edit, the typing that still applies can be sent', async () => {
  const request = await startOffer('consumer', sellRequest(monthly()));
  await type('Deposit', '4억');
  await type('Monthly rent', '150만');
  await request.edit(sellRequest({ method: 'jeonse' }));
  await tap('Send offer');
  await tap('Back to my offer');

  await send();

  expect(await request.received()).toMatchObject([{ priceKrw: 400_000_000 }]);
});

test('removing one visit time keeps the other', async () => {
  const request = await startOffer('agent', sellRequest());
  const date = inDays(3);
  await type('Price', '12억');
  await type('Commission', '0.4');
  await tap('Add a visit time');
  await tap('Add a visit time');
  await tap(/^Visit 2/);
  await type('Date picker', date);
  await tap('Evening', 'radio');

  await tap('Clear Visit 1');
  await send();

  expect(await request.received()).toMatchObject([{ visitTimes: [{ date, time: 'evening' }] }]);
});

test('a rejected professional cannot send, and is offered another application', async () => {
  await startOffer('phone_seller', phoneRequest(), { verification: 'rejected' });

  expect(screen.getByRole('button', { name: 'Send offer' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'See why and apply again' })).toBeEnabled();
});

test('a professional who has sent no licence is offered the way to add it', async () => {
  await startOffer('phone_seller', phoneRequest(), { verification: 'pending' });

  await tap('Add your licence');

  expect(await screen.findByText('Add a photo of your licence')).toBeVisible();
});

describe('a price that seems to lack its unit', () => {
  async function trySending35Won() {
    const request = await startOffer();
    await typeContract();
    await type('Device price', '35');
    await tap('Send offer');
    await screen.findByText('Is ₩35 right?');
    return request;
  }

  test('is not sent when its sender goes back to correct it', async () => {
    const request = await trySending35Won();

    await tap('Correct it');

    expect(await request.received()).toEqual([]);
  });

  test('is sent once its sender confirms it', async () => {
    const request = await trySending35Won();

    await tap('Yes, send it');

    await screen.findByText('Withdraw offer');
    expect(await request.received()).toMatchObject([{ priceKrw: 35 }]);
  });
});

describe('a filter', () => {
  async function filterByAnotherModel() {
    await requestWithOffers(market, { offers: [] });
    await openApp(await market.person('phone_seller'));
    await tap('Browse', 'tab');
    await tap('Filters');
    await type('Model', 'Nokia 3310');
    await tap('Show requests');
  }

  test('narrows Browse', async () => {
    await filterByAnotherModel();

    expect(await screen.findByText('Nothing fits these filters')).toBeVisible();
  });

  test('is counted on its button', async () => {
    await filterByAnotherModel();

    expect(await screen.findByRole('button', { name: 'Filters: 1 in use' })).toBeVisible();
  });
});

test('a declined offer says why', async () => {
  const { senders } = await activeDeal(market, { offers: [phoneOffer(), phoneOffer()] });

  await openApp(senders[1]);

  expect(await screen.findByText('Another offer was selected')).toBeVisible();
});

test('a selected offer in My offers leads to its deal room', async () => {
  const { sender } = await activeDeal(market);
  await openApp(sender);
  await tap('See all: Latest offers');

  await tap(/Open the deal room/);

  expect(await screen.findByRole('heading', { name: 'Deal room' })).toBeVisible();
});

test('a verified professional goes on from their verification to Browse', async () => {
  await openApp(await market.person('agent'));
  await tap('Profile', 'tab');
  await tap(/Verification/);

  await tap('Find a request');

  expect(await screen.findByText('Browse requests')).toBeVisible();
});
