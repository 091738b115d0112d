import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import type { AppServices, Foreground } from './appServices';
import { createClock } from './clock';
import { createHttp } from './http';
import { watchNetwork } from './network';
import { openPhotoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { tokenStore } from './tokenStore';

const foreground: Foreground = {
  isActive: () => AppState.currentState === 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};

/** The real services of this phone, tablet or browser. */
export function deviceServices(serverUrl: string): AppServices {
  const clock = createClock(serverUrl, AsyncStorage, {
    wall: () => Date.now(),
    steady: () => performance.now(),
  });
  return {
    serverUrl,
    clock,
    http: createHttp(serverUrl, fetch, clock),
    tokens: tokenStore,
    storage: AsyncStorage,
    network: watchNetwork(serverUrl),
    foreground,
    photoFiles: openPhotoFiles(),
    photoPicker,
    newId: randomUUID,
  };
}
