import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { TokenStore } from './appServices';

const KEY = 'tierwalk.session';

// Readable while the screen is locked, and never restored onto another device.
const access = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keychain = {
  getItem: (key: string) => SecureStore.getItemAsync(key, access),
  setItem: (key: string, value: string) => SecureStore.setItemAsync(key, value, access),
  removeItem: (key: string) => SecureStore.deleteItemAsync(key, access),
};

// A browser has no keychain.
const vault = Platform.OS === 'web' ? AsyncStorage : keychain;

export const tokenStore: TokenStore = {
  read: async () => JSON.parse((await vault.getItem(KEY)) ?? 'null'),
  write: (credentials) => vault.setItem(KEY, JSON.stringify(credentials)),
  clear: () => vault.removeItem(KEY),
};
