import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { StateStorage } from 'zustand/middleware';

const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** For credentials. School computers are shared, so a browser keeps them only while the tab is open. */
export function getSecureStorage(): StateStorage {
  if (Platform.OS === 'web') return sessionStorage;
  return {
    getItem: (key) => SecureStore.getItem(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => SecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
  };
}

/** For one user's offline data. The cache directory is excluded from phone backups. */
export function getCacheStorage(): StateStorage {
  return Platform.OS === 'web' ? sessionStorage : createFileStorage('cache');
}

/** For device preferences, which hold nothing about a user. */
export function getPreferenceStorage(): StateStorage {
  return Platform.OS === 'web' ? localStorage : createFileStorage('document');
}

function createFileStorage(directory: 'cache' | 'document'): StateStorage {
  const getFile = (key: string): File => new File(Paths[directory], `${key}.json`);
  return {
    getItem: (key) => (getFile(key).exists ? getFile(key).textSync() : null),
    setItem: (key, value) => getFile(key).write(value),
    removeItem: (key) => {
      if (getFile(key).exists) getFile(key).delete();
    },
  };
}
