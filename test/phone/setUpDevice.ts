import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

import { files, keychain, sockets } from './fakeDevice';

process.env.EXPO_PUBLIC_SERVER_URL = 'https://upnod.test';
configure({ asyncUtilTimeout: 5000 });

jest.mock('expo-file-system', () => jest.requireActual('./fakeDevice').fileSystemModule);
jest.mock('expo-secure-store', () => jest.requireActual('./fakeDevice').secureStoreModule);
jest.mock('socket.io-client', () => jest.requireActual('./fakeDevice').socketModule);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { randomUUID, hash } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) => hash(algorithm, text, encoding),
  };
});

beforeEach(() => {
  keychain.clear();
  files.clear();
  sockets.length = 0;
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
