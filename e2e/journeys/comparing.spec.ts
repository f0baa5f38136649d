import { formatPhone } from '@naranhi/domain/accounts/contact';
import { agentOffer, directOffer, sellRequest } from '@naranhi/domain/test/builders';
import {
  CHEAP_DEVICE,
  LARGE_DEPOSIT,
  PLAIN_PHONE,
  rentSearch,
  SMALL_DEPOSIT,
} from '@naranhi/domain/test/comparing/examples';
import { offerOn, requestWithOffers } from '@naranhi/domain/test/steps';
import { expect } from '@playwright/test';

import { test } from '../support/journey';

async function selectOn(phone, offer) {
  await phone.tap(`Select ${offer.alias}`);
  await phone.tap('Select and open deal room');
}

const leftOf = async (element) => (await element.boundingBox()).x;

test('selecting one of three offers on a sale declines the others, and shows both phones', async ({
  market,
  openPhone,
}) => {
  const { owner, request } = await requestWithOffers(market, {
    terms: sellRequest(),
    role: 'agent',
    offers: [agentOffer(), agentOffer({ commissionPct: 0.8 })],
  });
  const buyer = await market.person('consumer');
  const bid = await offerOn(request, buyer, directOffer());
  const phone = await openPhone(owner);

  await phone.text('잠실엘스').click();
  await phone.tap('Compare 3 offers');
  await phone.sees(`An estimate is not a bid. ${bid.alias} is ready to pay`);
  await selectOn(phone, bid);

  await phone.sees(formatPhone(buyer.phone));
  await phone.sees(formatPhone(owner.phone));

  await phone.tap('Back');
  await expect(phone.page.getByRole('button', { name: '잠실엘스' })).toContainText('Selected');
  await expect(phone.page.getByRole('button', { name: bid.alias })).toContainText('Selected');
  await expect(phone.text('Declined')).toHaveCount(2);
});

test('a tenant lowers the deposit rate past the tie, and selects the rent that then wins', async ({
  market,
  openPhone,
}) => {
  const { owner, offers, senders } = await requestWithOffers(market, {
    terms: rentSearch(),
    role: 'agent',
    offers: [SMALL_DEPOSIT, LARGE_DEPOSIT],
  });
  const [small, large] = offers;
  const phone = await openPhone(owner);

  await phone.text('Near 잠실동').click();
  await phone.tap('Compare 2 offers');
  await phone.sees(`${small.alias} costs ₩125,000 less a month`);
  await phone.sees('Tie at 4%');
  for (let steps = 0; steps < 4; steps++) await phone.tap('Lower the rate');
  await phone.sees(`At 3%, ${large.alias} costs ₩125,000 less a month`);
  await selectOn(phone, large);

  await phone.sees(formatPhone(senders[1].phone));
});

test('a phone that totals 1,800,000 is compared before one of 1,860,000, and selected', async ({
  market,
  openPhone,
}) => {
  const { owner, offers, senders } = await requestWithOffers(market, {
    offers: [CHEAP_DEVICE, PLAIN_PHONE],
  });
  const phone = await openPhone(owner);

  await phone.text('Galaxy S26').click();
  await phone.tap('Compare 2 offers');
  await expect(phone.page.getByRole('button', { name: 'Total over the contract' })).toContainText([
    '₩1,800,000',
    '₩1,860,000',
  ]);
  await selectOn(phone, offers[1]);

  await phone.sees(formatPhone(senders[1].phone));
});

test('on a small phone the fourth offer scrolls into view whole, under labels that stay put', async ({
  market,
  openPhone,
}) => {
  const { owner, offers } = await requestWithOffers(market, {
    terms: sellRequest(),
    role: 'agent',
    offers: [0.1, 0.2, 0.3, 0.4].map((commissionPct) => agentOffer({ commissionPct })),
  });
  const phone = await openPhone(owner, { width: 360 });
  await phone.text('잠실엘스').click();
  for (const { alias } of offers) await phone.tap(`Compare ${alias}`, 'checkbox');
  await phone.tap('Compare 4 offers');
  const label = phone.control('heading', 'You keep');
  const labelStart = await leftOf(label);
  const select = phone.control('button', `Select ${offers[3].alias}`);
  const amount = phone.text('₩1,204,676,000');

  await select.scrollIntoViewIfNeeded();

  await expect(amount).toBeInViewport({ ratio: 1 });
  expect(await amount.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
  expect(await leftOf(amount)).toBe(await leftOf(select));
  await expect.poll(() => leftOf(label)).toBe(labelStart);
});

test('a request is expired by the phone’s clock, before the server says so', async ({
  market,
  openPhone,
}) => {
  const { owner, request } = await requestWithOffers(market);
  const phone = await openPhone(owner);
  await phone.sees('14 days left');

  await phone.page.clock.setSystemTime(request.expiresAt);
  await phone.text('Galaxy S26').click();

  await phone.sees('This request has expired.');
  await expect(phone.control('button', 'Repost')).toBeEnabled();
});
