import { screen, userEvent } from '@testing-library/react-native';

import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

async function askForCode(member) {
  await tap('E-mail', 'tab');
  await type('E-mail address', member.email.toUpperCase());
  await tap('Send code');
  await screen.findByText('Enter your code');
  return market.lastCodeTo(member.email);
}

test('a number that is no mobile is refused under its field', async () => {
  await openApp();

  await type('Mobile number', '02-555-1234');
  await tap('Send code');

  expect(await screen.findByText(/^Enter a Korean mobile number/)).toBeVisible();
});

test('the return key asks for the code', async () => {
  const member = await market.person('consumer');
  await openApp();

  await userEvent.type(await screen.findByLabelText('Mobile number'), member.phone, {
    submitEditing: true,
  });

  expect(await screen.findByText('Enter your code')).toBeVisible();
});

test('a wrong code is refused under its field', async () => {
  await openApp();
  const code = await askForCode(await market.person('consumer'));

  await type('Code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText('That code is not right.')).toBeVisible();
});

async function signIn() {
  const device = await openApp();
  await type('Code', await askForCode(await market.person('consumer')));
  return device;
}

test('the last digit of the right code opens the app', async () => {
  await signIn();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('someone who goes back and asks again can use the code that was just sent', async () => {
  await openApp();
  const code = await askForCode(await market.person('consumer'));

  await tap('Back');
  await tap('Send code');
  await type('Code', code);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('signing in puts the tokens in the keychain', async () => {
  const { keychain } = await signIn();
  await screen.findByRole('tab', { name: 'Home' });

  expect(await keychain.read()).toHaveProperty('refreshToken');
});

test.each([
  ['consumer', ['Home', 'Browse', 'Request', 'Community', 'Profile']],
  ['phone_seller', ['Home', 'Browse', 'Community', 'Profile']],
  ['staff', ['Brokerage', 'Membership', 'Console', 'Community', 'Profile']],
  ['moderator', ['Verification', 'Reports', 'Console', 'Community', 'Profile']],
])('a %s gets the tabs of that role', async (role, tabs) => {
  await openApp(await market.person(role));

  const shown = await screen.findAllByRole('tab');

  expect(shown).toHaveLength(tabs.length);
  shown.forEach((tab, index) => expect(tab).toHaveAccessibleName(tabs[index]));
});
