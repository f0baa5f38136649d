import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { caseAt, jeonse, sale } from '@naranhi/domain/test/brokerageSteps';
import { inDays } from '@naranhi/domain/test/builders';
import { activeDeal } from '@naranhi/domain/test/steps';
import { expect } from '@playwright/test';

import { test } from '../support/journey';

/** Opens the sheet that advances the case, lets `fillIn` complete it, and confirms. */
async function advance(phone, stage, fillIn = async () => {}) {
  await phone.tap(`Advance to ${stage}`);
  await fillIn();
  await phone.tap('Advance with items open');
  await phone.doesNotSee('Note for both parties');
}

test('staff advance a handed-over deal to contract, and the client’s open tracker shows it with its date', async ({
  market,
  openPhone,
}) => {
  const { owner, sender } = await activeDeal(market, sale());
  const staff = await market.person('staff');
  const clientPhone = await openPhone(owner);
  const staffPhone = await openPhone(staff);

  await clientPhone.tap(new RegExp(sender.displayName));
  await clientPhone.tap('Hand to platform brokerage');
  await clientPhone.tap('Hand over this deal');
  await clientPhone.sees('Waiting for staff');

  await staffPhone.tap('Claim: 잠실엘스');
  await advance(staffPhone, 'Contract');

  const [{ stageDates }] = (await staff.call(brokerageApi.queue)).items;
  const signedOn = new Date(stageDates.contract).toUTCString().slice(5, 11).replace(/^0/, '');
  await expect(
    clientPhone.control('img', new RegExp(`^Contract · current stage · ${signedOn}`)),
  ).toBeVisible();
});

test('a sale goes to done at its signed price, and completes the deal', async ({
  market,
  openPhone,
}) => {
  const { client, staff } = await caseAt(market, 'visit');
  const staffPhone = await openPhone(staff);

  await staffPhone.tap(/잠실엘스/);
  await advance(staffPhone, 'Contract', () => staffPhone.type('Signed price', '12억'));
  await advance(staffPhone, 'Registration');
  await advance(staffPhone, 'Done');

  const clientPhone = await openPhone(client);
  await clientPhone.tap(/Brokerage tracker/);
  await clientPhone.sees('The deal is completed');
  await clientPhone.sees('₩3,960,000');
});

test('a jeonse goes through move-in to done, and its tenant always sees what is next', async ({
  market,
  openPhone,
}) => {
  const { other: tenant, staff } = await caseAt(market, 'visit', jeonse());
  const tenantPhone = await openPhone(tenant);
  const staffPhone = await openPhone(staff);
  await tenantPhone.tap(/Brokerage tracker/);

  await staffPhone.tap(/잠실엘스/);
  await staffPhone.tap('Schedule a visit');
  await staffPhone.pickDate('Date', inDays(20));
  await staffPhone.pick('Time', '14:00');
  await staffPhone.tap('Schedule');
  await tenantPhone.sees('Staff show the home');

  await advance(staffPhone, 'Contract', () => staffPhone.pickDate('Move-in date', inDays(10)));
  await tenantPhone.sees('You pay the balance and take the keys');

  await advance(staffPhone, 'Move-in');
  await advance(staffPhone, 'Done');
  await tenantPhone.sees('The deal is completed');
});
