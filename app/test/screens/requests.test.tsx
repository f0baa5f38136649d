import { requestsApi } from '@naranhi/domain/requests/api';
import { inDays, movingOffer, movingRequest, sellRequest } from '@naranhi/domain/test/builders';
import { offerOn, post, requestWithOffers } from '@naranhi/domain/test/steps';
import { screen } from '@testing-library/react-native';

import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

const requestsOf = async (owner) => (await owner.call(requestsApi.mine)).items;

async function openForm(category, details) {
  const owner = await market.person('consumer', details);
  await openApp(owner);
  await tap(category);
  return owner;
}

async function fillMovingForm(details) {
  const owner = await openForm('Moving', details);
  await type('Conditions', 'One piano');
  await tap(/^Moving date/);
  await type('Date picker', inDays(30));
  return owner;
}

async function editMovingRequest() {
  const owner = await market.person('consumer');
  const request = await post(owner, movingRequest());
  await openApp(owner);
  await tap(/Moving on/);
  await tap('Edit request');
  await type('Conditions', 'One piano');
  return { owner, request };
}

describe('Home', () => {
  test('a new consumer is prompted to post a first request', async () => {
    await openApp(await market.person('consumer'));

    expect(await screen.findByText('No requests yet — post your first one.')).toBeVisible();
  });

  test('an open request shows how many of its offers are new', async () => {
    const { owner } = await requestWithOffers(market);

    await openApp(owner);

    expect(await screen.findByText('1 new')).toBeVisible();
  });

  test('a closed request is among the past ones', async () => {
    const { owner, request } = await requestWithOffers(market);
    await owner.call(requestsApi.close, { id: request.id });

    await openApp(owner);

    expect(await screen.findByText('Past requests')).toBeVisible();
    expect(screen.getByText('Closed')).toBeVisible();
  });
});

describe('a new request', () => {
  test('the plus button asks for a category, and opens its form', async () => {
    await openApp(await market.person('consumer'));

    await tap('Request', 'tab');
    await tap('Phone', 'radio');

    expect(await screen.findByLabelText('Model')).toBeVisible();
  });

  test('an area in 평 gets a message and is not converted', async () => {
    await openForm('Sell apartment');

    await type('Exclusive area', '34평');
    await tap('Post request');

    expect(
      await screen.findByRole('alert', { name: /34평 apartment is about 84 m²/ }),
    ).toBeVisible();
  });

  test('a usual size fills in its exclusive area', async () => {
    await openForm('Sell apartment');

    await tap('84 m², about 34평', 'radio');

    expect(screen.getByLabelText('Exclusive area')).toHaveDisplayValue('84');
  });

  test('a price that seems to be typed in 만 gets a reminder', async () => {
    await openForm('Sell apartment');

    await type('Asking price', '125000');

    expect(await screen.findByText(/^This is in won/)).toBeVisible();
  });

  test('raising the highest price clears the error under the lowest', async () => {
    await openForm('Find apartment');
    await type('Lowest price', '12억');
    await type('Highest price', '10억');
    await tap('Post request');
    await screen.findByText('The lowest price cannot be above the highest.');

    await type('Highest price', '13억');

    expect(screen.queryByText('The lowest price cannot be above the highest.')).toBeNull();
  });

  test('a new sign-up is not asked for a current carrier', async () => {
    await openForm('Phone');
    await tap('Number porting', 'radio');

    await tap('New sign-up', 'radio');

    expect(screen.queryByText('Current carrier')).toBeNull();
  });

  test('a phone number in the conditions is refused under them', async () => {
    await fillMovingForm();

    await type('Conditions', 'Call 010-1234-5678');
    await tap('Post request');

    expect(await screen.findByRole('alert', { name: /^Leave out phone numbers/ })).toBeVisible();
  });

  test('the preview shows the request without posting it', async () => {
    const owner = await fillMovingForm();

    await tap('Preview');

    expect(await screen.findByText(/^Moving on/)).toBeOnTheScreen();
    expect(await requestsOf(owner)).toEqual([]);
  });

  test('a Plus member can set it to repost itself', async () => {
    const owner = await fillMovingForm({ plusUntil: `${inDays(30)}T00:00:00.000Z` });

    await tap('Repost automatically', 'switch');
    await tap('Post request');

    await screen.findByText('Waiting for offers');
    expect(await requestsOf(owner)).toMatchObject([{ autoRepost: true }]);
  });
});

describe('a draft', () => {
  test("stays out of another category's form", async () => {
    await fillMovingForm();
    await tap('Back');

    await tap('Internet');

    expect(await screen.findByLabelText('Conditions')).toHaveDisplayValue('');
  });

  test('can be discarded', async () => {
    await fillMovingForm();
    await tap('Back');
    await tap('Moving');

    await tap('Discard');
    await tap('Discard draft');

    expect(screen.getByLabelText('Conditions')).toHaveDisplayValue('');
  });

  test('is gone once it has been posted', async () => {
    await fillMovingForm();
    await tap('Post request');
    await screen.findByText('Waiting for offers');
    await tap('Back');

    await tap('Moving');

    expect(await screen.findByLabelText('Conditions')).toHaveDisplayValue('');
  });
});

describe('an edit', () => {
  async function editOvertakenByOffer() {
    const { owner, request } = await editMovingRequest();
    const mover = await market.person('provider', { providerCategory: 'moving' });
    await offerOn(request, mover, movingOffer());
    return owner;
  }

  test('is saved', async () => {
    const { owner } = await editMovingRequest();

    await tap('Save changes');

    await screen.findByText('Your changes are saved.');
    expect(await requestsOf(owner)).toMatchObject([{ notes: 'One piano' }]);
  });

  test('that an offer overtakes is explained, and its typing stays', async () => {
    await editOvertakenByOffer();

    expect(await screen.findByText(/^A request with offers cannot be edited/)).toBeVisible();
    expect(screen.getByLabelText('Conditions')).toHaveDisplayValue('One piano');
  });

  test('that an offer overtakes can be posted in place of the request', async () => {
    const owner = await editOvertakenByOffer();

    await tap('Repost with these changes');
    await tap('Close request');
    await tap('Post request');

    await screen.findByText('Waiting for offers');
    expect(await requestsOf(owner)).toMatchObject([
      { status: 'open', notes: 'One piano' },
      { status: 'closed' },
    ]);
  });
});

test('an asking price that seems to lack its unit is asked about', async () => {
  const owner = await market.person('consumer');
  await post(owner, sellRequest());
  await openApp(owner);
  await tap(/잠실엘스/);
  await tap('Edit request');
  await type('Asking price', '125000');

  await tap('Save changes');

  expect(await screen.findByText('Is ₩125,000 right?')).toBeVisible();
});
