import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { clearCache } from '../../src/api/storedCache';
import { startApp } from '../../src/startApp';
import { clearPersonalStores } from '../../src/stores/persisted';
import { usePhoneStore } from '../../src/stores/phone.store';
import { useSessionStore } from '../../src/stores/session.store';
import { fakeCamera } from '../fakes/camera';
import { fakeCrashReports } from '../fakes/crashReports';
import { FakeDatePicker } from '../fakes/DatePicker';
import { fakeKeychain } from '../fakes/keychain';
import { fakeLocation } from '../fakes/location';
import { FakeMapView } from '../fakes/MapView';
import { fakeNotifications } from '../fakes/notifications';
import { fakePhotoPicker } from '../fakes/photoPicker';
import { market } from './market';

/** Opens the whole app, signed in as `person` if one is given. Gives its fake device. */
export async function openApp(person, deviceParts = {}) {
  const device = {
    camera: fakeCamera(),
    crashReports: fakeCrashReports(),
    keychain: fakeKeychain(person?.tokens),
    location: fakeLocation(),
    notifications: fakeNotifications(),
    photoPicker: fakePhotoPicker(),
    sharing: { share: jest.fn(async () => {}) },
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
    ...deviceParts,
  };
  const App = startApp({ apiUrl: market.url, device });
  render(<App />);
  await waitFor(() => expect(useSessionStore.getState().isRestored).toBe(true));
  return device;
}

export async function tap(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

beforeEach(async () => {
  useSessionStore.setState({ isRestored: false, session: null });
  usePhoneStore.setState(usePhoneStore.getInitialState());
  onlineManager.setOnline(true);
  clearPersonalStores();
  await AsyncStorage.clear();
  await clearCache();
});

afterAll(clearCache);
