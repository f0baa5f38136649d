import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { signOut } from '../../src/services/session.service';
import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

afterEach(() => jest.restoreAllMocks());

describe('crash reports', () => {
  const fault = new Error('The map broke.');

  async function crashWhileDrawing() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const MapView = () => {
      throw fault;
    };
    const device = await openApp(await market.person('consumer'), { MapView });
    await tap(/^Sell apartment/);
    await screen.findByText('Naranhi ran into a problem');
    return device;
  }

  test("they are told the user's id and nothing else", async () => {
    const member = await market.person('consumer');

    const { crashReports } = await openApp(member);

    expect(crashReports.setUserId).toHaveBeenLastCalledWith(member.id);
  });

  test('signing out takes the id away', async () => {
    const { crashReports } = await openApp(await market.person('consumer'));

    await act(signOut);

    expect(crashReports.setUserId).toHaveBeenLastCalledWith(undefined);
  });

  test('an error while drawing is reported', async () => {
    const { crashReports } = await crashWhileDrawing();

    expect(crashReports.report).toHaveBeenCalledWith(fault);
  });

  test('starting again after a crash opens Home, still signed in', async () => {
    await crashWhileDrawing();

    await tap('Start again');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('an open sheet', () => {
  async function openSheet() {
    await openApp(await market.person('consumer'));
    await tap('Profile', 'tab');
    await tap(/^Language/);
    await screen.findByRole('button', { name: 'Close' });
  }

  test('hides the screen under it from a screen reader', async () => {
    await openSheet();

    expect(screen.queryByRole('tab', { name: 'Profile' })).toBeNull();
  });

  test('gives the screen back when it closes', async () => {
    await openSheet();

    await tap('Close');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
  });
});

test("VoiceOver reads a field's error out", async () => {
  await openApp();
  jest.replaceProperty(Platform, 'OS', 'ios');

  await type('Mobile number', '02-555-1234');
  await tap('Send code');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      expect.stringMatching(/^Enter a Korean mobile number/),
      { queue: true },
    ),
  );
});
