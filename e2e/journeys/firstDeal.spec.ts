import { formatPhone } from '@naranhi/domain/accounts/contact';

import { test } from '../support/journey';
import { say, signIn } from '../support/moves';

const NUMBER = '+821012345678';

async function signUp(phone, market) {
  await signIn(phone, market, NUMBER);
  await phone.type('Name', '김민지');
  await phone.tap('Agree to all', 'checkbox');
  await phone.tap('Create account');
  await phone.sees('No requests yet — post your first one.');
}

async function postPhoneRequest(phone) {
  await phone.tap('Phone');
  await phone.type('Model', 'Galaxy S26');
  await phone.pick('Capacity', '256 GB');
  await phone.tap('New sign-up', 'radio');
  await phone.tap('Post request');
  await phone.sees('Waiting for offers');
}

async function answer(phone, { device, monthly, total }) {
  await phone.tap('Browse', 'tab');
  await phone.tap(/Galaxy S26/);
  await phone.tap('Send offer');
  await phone.type('Device price', device);
  await phone.type('Monthly fee', monthly);
  await phone.type('Contract length', '24');
  await phone.sees(total);
  await phone.tap('Send offer');
  await phone.sees(/^Withdraw/);
}

test('a newcomer posts, compares three offers, selects one and talks', async ({
  market,
  openPhone,
}) => {
  const buyer = await openPhone();
  await signUp(buyer, market);
  await postPhoneRequest(buyer);

  const winner = await market.person('phone_seller');
  const shop = await openPhone(winner);
  await answer(shop, { device: '60만', monthly: '5만', total: '₩1,800,000' });
  for (const terms of [
    { device: '300,000', monthly: '65,000', total: '₩1,860,000' },
    { device: '0', monthly: '8만 9천', total: '₩2,136,000' },
  ]) {
    await answer(await openPhone(await market.person('phone_seller')), terms);
  }

  await buyer.tap('Back');
  await buyer.tap(/3 offers/);
  await buyer.tap(/^Compare/);
  await buyer.sees('Compare offers');
  await buyer.page
    .getByRole('button', { name: /^Select Seller/ })
    .first()
    .click();
  await buyer.tap('Select and open deal room');
  await buyer.sees(formatPhone(winner.phone));
  await buyer.sees(formatPhone(NUMBER));

  await shop.tap('Open deal room');
  await shop.sees(formatPhone(NUMBER));
  await say(buyer, 'Could I come on Saturday?');
  await shop.sees('Could I come on Saturday?');
  await say(shop, 'Yes, any time after ten.');
  await buyer.sees('Yes, any time after ten.');
});
