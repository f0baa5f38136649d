import { membershipApi } from '@naranhi/domain/membership/api';
import { inDays } from '@naranhi/domain/test/builders';
import {
  askForPlus,
  consumerWithOpen,
  decline,
  grant,
  historyOf,
  pendingPlusRequest,
  plusFor,
} from '@naranhi/domain/test/membership/steps';
import { offerOn } from '@naranhi/domain/test/steps';
import { screen } from '@testing-library/react-native';

import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

async function openMembership(member) {
  await openApp(member);
  await tap(/^Membership: /);
  await screen.findByText('Your plan');
}

async function tryToPost(owner) {
  await openApp(owner);
  await tap('Moving');
  await tap(/^Moving date:/);
  await type('Date picker', inDays(30));
  await tap('Post request');
  await screen.findByRole('button', { name: 'Close Phone 1 · 256 GB' });
}

async function openQueue(staff) {
  await openApp(staff);
  await tap('Membership', 'tab');
}

test('Home shows how many slots are used', async () => {
  const { owner } = await consumerWithOpen(market, 2);

  await openApp(owner);

  expect(await screen.findByText('2 of 3 used')).toBeVisible();
});

describe('the limit sheet', () => {
  test('it gives the offers and the time left of each open request', async () => {
    const { owner, requests } = await consumerWithOpen(market, 3);
    await offerOn(requests[0], await market.person('phone_seller'));

    await tryToPost(owner);

    expect(screen.getByText('1 offer · 14 days left')).toBeOnTheScreen();
    expect(screen.getAllByText('No offers · 14 days left')).toHaveLength(2);
  });

  test('closing a request with no offers posts the draft, with no question', async () => {
    await tryToPost((await consumerWithOpen(market, 3)).owner);

    await tap('Close Phone 1 · 256 GB');

    expect(await screen.findByText('Your request is posted.')).toBeOnTheScreen();
  });

  test('closing a request with offers asks first', async () => {
    const { owner, requests } = await consumerWithOpen(market, 3);
    await offerOn(requests[0], await market.person('phone_seller'));
    await tryToPost(owner);

    await tap('Close Phone 1 · 256 GB');

    expect(await screen.findByText('Close “Phone 1 · 256 GB”?')).toBeOnTheScreen();
  });

  test('at 5 of 3, it stays open after one close and counts down', async () => {
    const { owner } = await consumerWithOpen(market, 5, plusFor(30));
    await owner.call(membershipApi.leave);
    await tryToPost(owner);

    await tap('Close Phone 1 · 256 GB');

    expect(await screen.findByText('Close 2 requests to free a slot.')).toBeOnTheScreen();
  });

  test('a grant of Plus while it is open posts the draft', async () => {
    const { owner } = await consumerWithOpen(market, 3);
    await tryToPost(owner);

    await grant(await market.person('staff'), await askForPlus(owner));

    expect(await screen.findByText('Your request is posted.')).toBeOnTheScreen();
  });
});

describe('the membership screen', () => {
  test('it says when a slot next frees', async () => {
    const { owner } = await consumerWithOpen(market, 2);

    await openMembership(owner);

    expect(screen.getByText(/^A slot frees up on \d+ \w+/)).toBeVisible();
  });

  test('it explains 7 of 3', async () => {
    const { owner } = await consumerWithOpen(market, 7, plusFor(30));
    await owner.call(membershipApi.leave);

    await openMembership(owner);

    expect(screen.getByText('7 of 3')).toBeVisible();
    expect(screen.getByText(/^You are over the limit.*once 5 of them have ended/)).toBeVisible();
  });

  test('it warns in the last week of Plus', async () => {
    await openMembership(await market.person('consumer', plusFor(3)));

    expect(screen.getByText(/^Plus ends soon/)).toBeVisible();
  });

  test('a request for Plus is shown as waiting, with its term', async () => {
    await openMembership(await market.person('consumer'));

    await tap('Request Plus');
    await tap('3 months', 'radio');
    await tap('Send request');

    expect(await screen.findByText(/^Your request for 3 months of Plus/)).toBeVisible();
  });

  test('after withdrawing, Plus can be requested again', async () => {
    const member = await market.person('consumer');
    await askForPlus(member);
    await openMembership(member);

    await tap('Withdraw Plus request');

    expect(await screen.findByRole('button', { name: 'Request Plus' })).toBeVisible();
  });

  test('a grant shows while the screen is open', async () => {
    const { member, request, staff } = await pendingPlusRequest(market);
    await openMembership(member);

    await grant(staff, request);

    expect(await screen.findByRole('button', { name: 'Renew Plus' })).toBeVisible();
  });

  test('the history gives the reason for a decline', async () => {
    const { member, request, staff } = await pendingPlusRequest(market);
    await decline(staff, request, 'Post a request first.');

    await openMembership(member);

    expect(await screen.findByText('Post a request first.')).toBeVisible();
  });

  test('leaving Plus asks first, and then shows the Free limit', async () => {
    await openMembership(await market.person('consumer', plusFor(30)));
    await tap('Leave Plus');
    await screen.findByText('Leave Plus now?');

    await tap('Leave Plus');

    expect(await screen.findByText('0 of 3')).toBeVisible();
  });
});

describe('the membership queue', () => {
  test('staff grant the term that they choose', async () => {
    const { member, request, staff } = await pendingPlusRequest(market);
    await openQueue(staff);

    await tap(`Grant: ${request.alias}`);
    await tap('12 months', 'radio');
    await tap('Grant Plus');

    await screen.findByText(`${request.alias} is on Plus.`);
    expect((await historyOf(member))[0]).toMatchObject({ kind: 'granted', months: 12 });
  });

  test('staff decline with a reason', async () => {
    const { member, request, staff } = await pendingPlusRequest(market);
    await openQueue(staff);

    await tap(`Decline: ${request.alias}`);
    await type('Reason', 'Post a request first.');
    await tap('Decline request');

    await screen.findByText(`${request.alias} has been told why.`);
    expect((await historyOf(member))[0]).toMatchObject({ reason: 'Post a request first.' });
  });

  test('staff are told when a colleague decided first', async () => {
    const { request, staff } = await pendingPlusRequest(market);
    await openQueue(staff);
    await tap(`Grant: ${request.alias}`);
    await decline(await market.person('staff'), request);

    await tap('Grant Plus');

    expect(await screen.findByText(/has already been declined/)).toBeOnTheScreen();
  });
});
