import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { UiProvider } from '@/components/context/UiProvider';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasPlant, selectSignedIn } from '@/store/session/selectors';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/DeadEnds';

export default function RootLayout(): ReactElement {
  const needsPlant = useAppSelector((state) => selectSignedIn(state) && !selectHasPlant(state));
  return (
    <UiProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(app)" />
        <Stack.Protected guard={needsPlant}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
    </UiProvider>
  );
}
