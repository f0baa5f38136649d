import { randomInt } from 'node:crypto';

import { clientOf } from '@naranhi/dev/client';
import { authApi } from '@naranhi/domain/accounts/api';
import { post } from '@naranhi/domain/test/steps';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { refreshTokens } from '../../src/api/client';
import { createAccount, restoreSession } from '../../src/services/session.service';
import { dropTokens } from '../../src/stores/session.store';
import { fakeCamera } from '../fakes/camera';
import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

const unusedNumber = () => `+82109${randomInt(1_000_000, 10_000_000)}`;

async function newcomer() {
  const visitor = clientOf(market.url);
  const phone = unusedNumber();
  await visitor.call(authApi.sendCode, { body: { phone } });
  const body = { phone, code: await market.lastCodeTo(phone) };
  return { tokens: await visitor.call(authApi.verify, { body }) };
}

async function describeBusiness() {
  await type('Business name', '강변모바일');
  await type('Registration number', '214-86-01234');
}

describe('signing up', () => {
  test('needs every consent', async () => {
    await openApp(await newcomer());
    await type('Name', '김민지');
    await tap('Agree to all', 'checkbox');
    await tap('I am 14 or older', 'checkbox');

    await tap('Create account');

    expect(await screen.findByText('Agree to all of these to continue.')).toBeVisible();
  });

  test('gives way to signing in if the session ends while the terms are open', async () => {
    await openApp(await newcomer());
    await tap('Terms of use');

    await act(dropTokens);

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible();
  });

  test('leads a professional with no licence to a Home that asks for it', async () => {
    await openApp(await newcomer());
    await type('Name', '박준호');
    await tap('Phone seller', 'radio');
    await tap('Agree to all', 'checkbox');

    await tap('Create account');

    expect(await screen.findByRole('button', { name: 'Add your licence' })).toBeVisible();
  });

  test('keeps the business details when the licence cannot be sent', async () => {
    const uri = 'data:image/jpeg;base64,AAAA';
    const broken = { uri, file: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
    await openApp(await newcomer(), { photoPicker: { pick: async () => [broken] } });
    await type('Name', '박준호');
    await tap('Phone seller', 'radio');
    await tap('Photos');
    await describeBusiness();
    await tap('Agree to all', 'checkbox');

    await tap('Create account');
    await tap('Add your licence');

    expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('강변모바일');
  });

  test('whose reply was lost costs no draft at the next start', async () => {
    await openApp(await newcomer());
    await createAccount({ displayName: '김민지', role: 'consumer', acceptedTerms: true });
    await act(refreshTokens);
    await tap('Moving');
    await type('Conditions', 'One piano');
    await tap('Back');

    await act(restoreSession);

    await tap('Moving');
    expect(await screen.findByLabelText('Conditions')).toHaveDisplayValue('One piano');
  });
});

describe('applying for verification', () => {
  async function openApplication(device) {
    await openApp(await market.person('phone_seller', { verification: 'pending' }), device);
    await tap('Add your licence');
  }

  test('needs a photo', async () => {
    await openApplication();
    await describeBusiness();

    await tap('Send for review');

    expect(await screen.findByText('Add a photo to apply.')).toBeVisible();
  });

  test('sends the photo that the camera took', async () => {
    await openApplication();
    await tap('Camera');
    await tap('Take the photo');
    await describeBusiness();

    await tap('Send for review');

    expect(await screen.findByText('Your licence is being reviewed')).toBeVisible();
  });

  test('falls back to the picker when the camera is denied, and says why', async () => {
    await openApplication({ camera: fakeCamera({ isAllowed: false }) });

    await tap('Camera');

    expect(await screen.findByLabelText('Your licence')).toBeVisible();
    expect(screen.getByText(/^Naranhi is not allowed to use the camera/)).toBeVisible();
  });

  test('offers the way to Settings when the camera is denied', async () => {
    await openApplication({ camera: fakeCamera({ isAllowed: false }) });
    await tap('Camera');

    await tap('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('the profile', () => {
  async function openProfile(member) {
    const device = await openApp(member ?? (await market.person('consumer')));
    await tap('Profile', 'tab');
    return device;
  }

  test('counts the open requests', async () => {
    const member = await market.person('consumer');
    await post(member);
    await post(member);

    await openProfile(member);

    const tile = await screen.findByRole('button', { name: /Open requests/ });
    expect(await within(tile).findByText('2')).toBeVisible();
  });

  test('shows a new name once it is saved', async () => {
    await openProfile();
    await tap(/^Name and nickname/);
    await type('Name', '이서연');

    await tap('Save');

    expect(await screen.findByRole('heading', { name: '이서연' })).toBeVisible();
  });

  test('shows a new address once its code is entered', async () => {
    const email = `${unusedNumber().slice(1)}@example.com`;
    await openProfile();
    await tap(/^E-mail address/);
    await type('E-mail address', email);
    await tap('Send code');
    await screen.findByLabelText('Code');
    await type('Code', await market.lastCodeTo(email));

    await tap('Save');

    await screen.findByRole('tab', { name: 'Profile' });
    expect(await screen.findByText(email)).toBeVisible();
  });

  test('asks for another code when the new number is edited', async () => {
    await openProfile();
    await tap(/^Mobile number/);
    await type('Mobile number', unusedNumber());
    await tap('Send code');
    await screen.findByLabelText('Code');

    await type('Mobile number', unusedNumber());

    expect(screen.getByRole('button', { name: 'Send code' })).toBeVisible();
  });

  test('empties the keychain on signing out', async () => {
    const { keychain } = await openProfile();
    await tap('Sign out');
    await screen.findByText('Sign out?');

    await tap('Sign out');

    await waitFor(async () => expect(await keychain.read()).toBeNull());
  });

  test('switches the app to Korean', async () => {
    await openProfile();
    await tap(/^Language/);

    await tap('한국어', 'radio');

    expect(await screen.findByRole('tab', { name: '내 정보' })).toBeSelected();
  });
});
