import { formatPhone } from '@naranhi/domain/accounts/contact';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import {
  agentOffer,
  directOffer,
  findRequest,
  inDays,
  phoneOffer,
  sellRequest,
} from '@naranhi/domain/test/builders';
import {
  CHEAP_DEVICE,
  LARGE_DEPOSIT,
  PHONE_WITH_CONDITIONS,
  PLAIN_PHONE,
  rentSearch,
  SMALL_DEPOSIT,
} from '@naranhi/domain/test/comparing/examples';
import { offerOn, requestWithOffers, select } from '@naranhi/domain/test/steps';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { chooseLanguage } from '../../src/stores/phone.store';
import { market } from '../support/market';
import { openApp, tap } from '../support/openApp';

const TWO_PHONES = { offers: [CHEAP_DEVICE, PLAIN_PHONE] };
const THREE_PHONES = { offers: [PHONE_WITH_CONDITIONS, PLAIN_PHONE, CHEAP_DEVICE] };
const TWO_RENTS = { terms: rentSearch(), role: 'agent', offers: [SMALL_DEPOSIT, LARGE_DEPOSIT] };
const TWO_AGENTS = {
  terms: sellRequest(),
  role: 'agent',
  offers: [agentOffer(), agentOffer({ commissionPct: 0.5 })],
};

async function openRequest(options) {
  const scene = await requestWithOffers(market, options);
  const device = await openApp(scene.owner);
  await tap(/days left/);
  await screen.findByText('All terms');
  return { ...scene, device };
}

async function openComparison(options) {
  const scene = await openRequest(options);
  await tap(/^Compare \d offers/);
  await screen.findByText('Show differences only');
  return scene;
}

const withdraw = ({ sender, offer }) => sender.call(offersApi.withdraw, { id: offer.id });
const aliasesShown = () => screen.getAllByText(/^Seller #\d+$/).map((text) => text.props.children);
const aliasesOf = (...offers) => offers.map(({ alias }) => alias);

describe('the offer list', () => {
  test('starts with the best price', async () => {
    const { offers } = await openRequest(TWO_PHONES);

    expect(aliasesShown()).toEqual(aliasesOf(offers[1], offers[0]));
  });

  test('turns round on a second tap of its sort chip', async () => {
    const { offers } = await openRequest(TWO_PHONES);

    await tap('Price, lowest first', 'radio');

    expect(aliasesShown()).toEqual(aliasesOf(...offers));
  });

  test('keeps its New marks after the server has been told that they were seen', async () => {
    const scene = await openRequest(THREE_PHONES);
    await waitFor(async () => {
      const request = await scene.owner.call(requestsApi.read, { id: scene.request.id });
      expect(request.newOfferCount).toBe(0);
    });

    await withdraw(scene);
    await screen.findByText('Withdrawn');

    expect(screen.getAllByText('New')).toHaveLength(2);
  });

  test('takes a better offer live at its end, so that no row moves', async () => {
    const { request, offers } = await openRequest(TWO_PHONES);

    const arrival = await offerOn(
      request,
      await market.person('phone_seller'),
      phoneOffer({ priceKrw: 0 }),
    );

    await screen.findByText('Show 1 new offer');
    expect(aliasesShown()).toEqual(aliasesOf(offers[1], offers[0], arrival));
  });

  test('has nothing to tick while there is only one offer', async () => {
    await openRequest();

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('says which part of a rent is the deposit', async () => {
    await openRequest(TWO_RENTS);

    expect(screen.getByText('₩50,000,000 deposit, ₩1,500,000 rent')).toBeVisible();
  });

  test('keeps a tick with its offer when the order changes', async () => {
    const { offer } = await openRequest(TWO_PHONES);
    await tap(`Compare ${offer.alias}`, 'checkbox');

    await tap('Price, lowest first', 'radio');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
      `Compare ${offer.alias}`,
    );
  });

  test('takes no fifth tick', async () => {
    const { offers } = await openRequest({ offers: Array(5).fill(PLAIN_PHONE) });

    for (const { alias } of offers.slice(0, 4)) await tap(`Compare ${alias}`, 'checkbox');

    expect(screen.getByRole('checkbox', { name: `Compare ${offers[4].alias}` })).toBeDisabled();
  });
});

describe('a request', () => {
  test('with no offers can be edited', async () => {
    await openRequest({ offers: [] });

    expect(screen.getByRole('button', { name: 'Edit request' })).toBeEnabled();
  });

  test('with an offer says why it cannot be edited', async () => {
    await openRequest();

    expect(screen.getByText('A request with offers cannot be edited, only closed.')).toBeVisible();
  });

  test('can be reposted once it is closed', async () => {
    await openRequest();

    await tap('Close request');
    await screen.findByText('Close “Galaxy S26 · 256 GB”?');
    await tap('Close request');

    expect(await screen.findByRole('button', { name: 'Repost' })).toBeEnabled();
  });
});

describe('the comparison', () => {
  test('says when the lowest total is not the cheapest over 24 months', async () => {
    const { offers } = await openComparison(THREE_PHONES);

    expect(screen.getByText(`${offers[1].alias} costs ₩39,000 less`)).toBeVisible();
  });

  test('shows the arithmetic of a figure on a tap', async () => {
    await openComparison(THREE_PHONES);

    await tap(/₩1,839,000/);

    expect(await screen.findByText('₩109,000 × 6 months')).toBeOnTheScreen();
  });

  test('explains the amount that was tapped, and no other', async () => {
    await openComparison(TWO_AGENTS);

    await tap(/Commission with VAT, ₩5,324,000/);

    const sheet = await screen.findByLabelText('How it adds up');
    expect(sheet).toHaveTextContent(/Commission with VAT₩5,324,000/);
    expect(sheet).not.toHaveTextContent(/You keep/);
  });

  test('calls an agent’s commission only the lowest quote, beside a bid that has none', async () => {
    const { request } = await openRequest(TWO_AGENTS);
    await offerOn(request, await market.person('consumer'), directOffer());

    await tap('Compare 3 offers');

    expect(await screen.findByLabelText(/₩5,324,000, Lowest quote/)).toBeVisible();
  });

  test('does not repeat an amount as its distance from a free one', async () => {
    await openComparison({ offers: [PLAIN_PHONE, phoneOffer({ priceKrw: 0 })] });

    expect(screen.getByLabelText(/Device price, ₩600,000$/)).toBeVisible();
  });

  test('works rents out again at another deposit rate', async () => {
    await openComparison(TWO_RENTS);

    await tap('Lower the rate');

    expect(screen.getByText('₩1,687,500')).toBeVisible();
  });

  test('can leave out the terms on which all offers agree', async () => {
    await openComparison(TWO_PHONES);
    const contractRow = screen.getByText('Contract');

    await tap('Show differences only', 'switch');

    expect(contractRow).not.toBeOnTheScreen();
    expect(screen.getByText('Device price')).toBeVisible();
  });

  test('shows how a proposed flat falls short of the request', async () => {
    const proposedFlat = {
      complexName: '리센츠',
      areaM2: 54.5,
      floor: 3,
      availableDate: inDays(104),
    };

    await openComparison({
      terms: findRequest({ priceMax: 1_300_000_000, areaM2: 59, moveInDate: inDays(90) }),
      role: 'agent',
      offers: [agentOffer(), agentOffer({ priceKrw: 1_350_000_000, proposedFlat })],
    });

    expect(screen.getByText('₩50,000,000 over budget')).toBeVisible();
    expect(screen.getByText('4.5 m² smaller than asked')).toBeVisible();
    expect(screen.getByText('14 days after move-in')).toBeVisible();
  });

  test('is shared as aliases and amounts, with nothing that a sender wrote', async () => {
    const { device, offer } = await openComparison({
      offers: [{ ...PLAIN_PHONE, message: 'Next to Gangnam station' }, CHEAP_DEVICE],
    });

    await tap('Share a summary');

    const [{ message }] = device.sharing.share.mock.lastCall;
    expect(message).toContain(`${offer.alias}\nTotal over the contract: ₩1,800,000`);
    expect(message).not.toContain('Gangnam');
  });

  test('marks an offer in place when it is withdrawn', async () => {
    const scene = await openComparison(THREE_PHONES);

    await withdraw(scene);

    expect(await screen.findByText('Withdrawn')).toBeVisible();
    expect(aliasesShown()).toEqual(aliasesOf(...scene.offers));
  });
});

describe('the comparison on a phone 360 wide', () => {
  const usual = Dimensions.get('window');
  afterEach(() => Dimensions.set({ window: usual }));

  async function cellAt(fontScale, scene = THREE_PHONES) {
    Dimensions.set({ window: { ...usual, width: 360, fontScale } });
    await openComparison(scene);
    return screen.getAllByHintText('How it adds up')[0];
  }

  test('fits three offers side by side in text of the usual size', async () => {
    expect(await cellAt(1)).toHaveStyle({ width: 101 });
  });

  test('keeps two offers side by side with the long Korean amounts of a sale', async () => {
    const offers = Array(3).fill(agentOffer({ priceKrw: 2_610_000_000 }));
    const cell = await cellAt(1, { ...TWO_AGENTS, offers });

    await act(async () => chooseLanguage('ko'));

    expect(cell).toHaveStyle({ width: 143 });
  });

  test('widens its columns for text twice as large, with the next one peeking in', async () => {
    expect(await cellAt(2)).toHaveStyle({ width: 244 });
  });

  test('keeps a column within the screen in the largest text', async () => {
    expect(await cellAt(3.5)).toHaveStyle({ width: 320 });
  });
});

describe('selecting', () => {
  test('the only offer can be put off, to wait for more', async () => {
    await openRequest();
    await tap('View the offer');

    await tap('Select this offer');

    expect(await screen.findByText('Wait for more offers')).toBeOnTheScreen();
  });

  test('first says what is revealed and how many are declined', async () => {
    const { offer } = await openComparison(THREE_PHONES);

    await tap(`Select ${offer.alias}`);

    expect(await screen.findByText('You will see each other’s name and phone.')).toBeOnTheScreen();
    expect(screen.getByText(/^Your 2 other offers will be declined/)).toBeOnTheScreen();
  });

  test('explains why not if the offer is withdrawn meanwhile', async () => {
    const scene = await openComparison(TWO_PHONES);
    await tap(`Select ${scene.offer.alias}`);

    await withdraw(scene);

    expect(await screen.findByText('This offer has been withdrawn.')).toBeOnTheScreen();
    expect(screen.queryByText('Select and open deal room')).toBeNull();
  });
});

describe('an offer’s detail', () => {
  async function openOffer(options) {
    const scene = await openRequest(options);
    await tap('View the offer');
    await screen.findByText('Terms');
    return scene;
  }

  test('shows an alias, and no name or phone, before selection', async () => {
    const { offer, sender } = await openOffer();

    expect(screen.getByText(offer.alias)).toBeVisible();
    expect(screen.queryByText(sender.displayName)).toBeNull();
    expect(screen.queryByText(formatPhone(sender.phone))).toBeNull();
  });

  test('shows the sender’s name and phone after selection', async () => {
    const { owner, offer, sender } = await openOffer();

    await select(owner, offer);

    expect(await screen.findByText(sender.displayName)).toBeVisible();
    expect(screen.getByText(formatPhone(sender.phone))).toBeVisible();
  });

  test('says when the law is what limits the commission', async () => {
    await openOffer({
      terms: sellRequest(),
      role: 'agent',
      offers: [agentOffer({ commissionPct: 0.8 })],
    });

    expect(screen.getByText(/^The quote is 0.8%, but the legal limit here is 0.6%/)).toBeVisible();
  });

  test('lets its sender withdraw it, and then send a new one', async () => {
    const { sender } = await requestWithOffers(market);
    await openApp(sender);
    await tap(/₩1,800,000/);

    await tap('Withdraw offer');
    await tap('Withdraw');

    expect(await screen.findByRole('button', { name: 'Send a new offer' })).toBeEnabled();
  });
});
