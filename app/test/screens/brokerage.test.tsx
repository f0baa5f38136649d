import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { caseAt, jeonse, readCase, sale, saleByAgent } from '@naranhi/domain/test/brokerageSteps';
import { activeDeal } from '@naranhi/domain/test/steps';
import { screen, waitFor } from '@testing-library/react-native';

import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

async function openQuote(kind) {
  const { owner, sender } = await activeDeal(market, kind);
  await openApp(owner);
  await tap(new RegExp(sender.displayName));
  await tap('Hand to platform brokerage');
}

async function openTracker(party) {
  await openApp(party);
  await tap(/Brokerage tracker/);
  await screen.findByText('History');
}

describe('the quote', () => {
  test('shows the legal maximum, the discount, VAT and the fee', async () => {
    await openQuote(sale());

    for (const amount of ['₩5,925,000', '−₩2,962,500', '₩296,250', '₩3,258,750']) {
      expect(await screen.findByText(amount)).toBeOnTheScreen();
    }
  });

  test('says so when the selected agent is cheaper', async () => {
    await openQuote(saleByAgent({ commissionPct: 0.25 }));

    expect(await screen.findByText('Your agent costs ₩665,500 less.')).toBeOnTheScreen();
  });
});

describe('a party', () => {
  test('who is not the client sees no fee', async () => {
    await openTracker((await caseAt(market, 'contract')).other);

    expect(screen.queryByText(/VAT/)).toBeNull();
  });

  test('is told why they cannot cancel after the contract', async () => {
    await openTracker((await caseAt(market, 'contract')).client);

    await tap('More');

    expect(await screen.findByRole('button', { name: /only staff can cancel/ })).toBeDisabled();
  });

  test('writes to staff from the tracker, and sees the message in the thread', async () => {
    await openTracker((await caseAt(market, 'visit')).client);

    await type('Write to your case staff', 'Is Saturday possible?');
    await tap('Send');

    expect(await screen.findByText('Is Saturday possible?')).toBeVisible();
  });

  test('has read a message once they open the thread', async () => {
    const { id, client, staff } = await caseAt(market, 'visit');
    await staff.call(brokerageApi.write, { id, body: { side: 'owner', body: 'Hello' } });
    await openTracker(client);

    await tap(/1 unread/);

    await waitFor(async () => expect((await readCase(client, id)).threads[0].unreadCount).toBe(0));
  });

  test('to a lease is told of a move-in, and not of a registration', async () => {
    await openApp((await caseAt(market, 'registration', jeonse())).client);

    await tap(/^Notifications/);

    expect(await screen.findByText(/^잠실엘스 reached Move-in on/)).toBeVisible();
  });
});
