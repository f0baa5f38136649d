import { formatPhone } from '@naranhi/domain/accounts/contact';
import { activeDeal } from '@naranhi/domain/test/steps';
import { expect } from '@playwright/test';

import { test } from '../support/journey';
import { allowCamera, denyCamera, pickPhotos } from '../support/photos';

test('an agent signs up by e-mail, is rejected, applies again and is approved', async ({
  market,
  openPhone,
}) => {
  const agent = await openPhone();
  const moderator = await openPhone(await market.person('moderator'));

  await test.step('sign up, with a phone and a licence', async () => {
    await agent.tap('E-mail', 'tab');
    await agent.type('E-mail address', 'junho@example.com');
    await agent.tap('Send code');
    await agent.sees('Enter your code');
    await agent.type('Code', market.codes.lastTo('junho@example.com'));

    await agent.type('Name', '박준호');
    await agent.type('Mobile number', '010-2345-6789');
    await agent.tap('Send code');
    await agent.sees('It works for 10 minutes.');
    await agent.type('Code', market.codes.lastTo('+821023456789'));
    await agent.tap('Real estate agent', 'radio');
    await pickPhotos(agent, 'Photos');
    await agent.type('Business name', '한강공인');
    await agent.type('Registration number', '11710-2024-00123');
    await agent.tap('Agree to all', 'checkbox');
    await agent.tap('Create account');
    await agent.sees('Your licence is being reviewed');
  });

  await test.step('be rejected', async () => {
    await moderator.tap('Reject: 한강공인');
    await moderator.type('Reason', 'The seal is cut off.');
    await moderator.tap('Reject');
    await agent.sees('The seal is cut off.');
  });

  await test.step('apply again, with the camera', async () => {
    await allowCamera(agent);
    await agent.tap('Apply again');
    await agent.tap('Camera');
    await agent.tap('Take the photo');
    await agent.tap('Send for review');
    await agent.sees('Your licence is being reviewed');
  });

  await test.step('be approved', async () => {
    await moderator.tap('Approve: 한강공인');
    await moderator.tap('Approve');
    await agent.sees('You can send offers, and they carry the verified mark.');
  });
});

test('with the camera denied, the picker opens and the licence is sent', async ({
  market,
  openPhone,
}) => {
  const seller = await openPhone(await market.person('phone_seller', { verification: 'pending' }));
  await denyCamera(seller);

  await seller.tap('Add your licence');
  await pickPhotos(seller, 'Camera');
  await seller.sees('Naranhi is not allowed to use the camera.');
  await seller.type('Business name', '강변모바일');
  await seller.type('Registration number', '214-86-01234');
  await seller.tap('Send for review');

  await seller.sees('Your licence is being reviewed');
});

test('a deleted account leaves its phone, and the other party keeps the deal', async ({
  market,
  openPhone,
}) => {
  const { owner, sender } = await activeDeal(market);
  const leaver = await openPhone(owner);
  const storedOnPhone = () => leaver.page.evaluate(() => JSON.stringify(localStorage));
  await leaver.tap('Profile', 'tab');
  await expect.poll(storedOnPhone).toContain(owner.phone);

  await leaver.tap('Delete account');
  await leaver.tap('Delete my account');
  await leaver.tap('Delete for good');

  await leaver.sees('Sign in or sign up with a one-time code.');
  await expect.poll(storedOnPhone).not.toContain(owner.phone);
  const seller = await openPhone(sender);
  await seller.tap('Profile', 'tab');
  await seller.tap('My deals');
  await seller.text('Galaxy S26').last().click();
  await seller.sees(formatPhone(owner.phone));
});
