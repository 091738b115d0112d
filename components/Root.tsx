import '@/global.css';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

// UiProvider hides it once the fonts are ready.
void SplashScreen.preventAutoHideAsync();

const routes = require.context('../app', true, /\.tsx$/);

export function Root(): ReactElement {
  return <ExpoRoot context={routes} />;
}
