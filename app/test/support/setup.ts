// Native modules get the mocks that their own makers ship. The network is real.
import { configure } from '@testing-library/react-native';
import WebSocket from 'ws';

import { FormData, XMLHttpRequest } from './phoneNetwork';

Object.assign(globalThis, { FormData, XMLHttpRequest, WebSocket });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Tests look for the text that a person reads, without Android's invisible joiners.
jest.mock('../../src/utils/keepWordsWhole', () => ({ keepWordsWhole: (text) => text }));

configure({ asyncUtilTimeout: 20_000 });

// With no native views there are no node handles, which every sheet would remark on.
const { warn } = console;
console.warn = (message, ...rest) => /node handle/.test(message) || warn(message, ...rest);

// Replies and events come from a real server whenever they come, and not inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
