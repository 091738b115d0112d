import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { UiProvider } from '@/components/context/UiProvider';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/DeadEnds';

export default function RootLayout(): ReactElement {
  return (
    <UiProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </UiProvider>
  );
}
