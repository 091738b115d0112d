import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { UiProvider } from '@/components/context/UiProvider';
import { TopBar } from '@/components/navigation/TopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { TriangleAlert } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';

/** Shown in place of the whole app. */
export function NoServerScreen({ problem }: { problem: string }): ReactElement {
  return (
    <SafeAreaProvider>
      <UiProvider>
        <TopBar />
        <Screen>
          <EmptyState
            icon={TriangleAlert}
            tone="danger"
            title="Tierwalk has no server to talk to"
            message={`${problem} Ask whoever built the app to set EXPO_PUBLIC_SERVER_URL and build it again.`}
          />
        </Screen>
      </UiProvider>
    </SafeAreaProvider>
  );
}
