import '@/global.css';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';
import { Appearance, Platform } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { createStore } from '@/store/createStore';
import { StoreProvider } from './context/StoreProvider';

// UiProvider hides it once the fonts are ready.
void SplashScreen.preventAutoHideAsync();

// The config's `userInterfaceStyle` reaches only iOS, and Android's own pickers must match the app.
if (Platform.OS === 'android') Appearance.setColorScheme('light');

const routes = require.context('../app', true, /\.tsx$/);

/** The store stands outside the routes, so the outbox goes on sending behind the crash screen. */
export function Root({ services }: { services: AppServices }): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <StoreProvider services={services} store={store}>
      <ExpoRoot context={routes} />
    </StoreProvider>
  );
}
