import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { RefreshCw, SearchX, TriangleAlert } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from './TopBar';

function DeadEnd(state: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <View role="main" className="flex-1">
      <TopBar />
      <Screen>
        <EmptyState {...state} />
      </Screen>
    </View>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <DeadEnd
      icon={SearchX}
      title="There is no such screen"
      message="The link may be old, or cut short."
      action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
    />
  );
}

/** It needs none of the app's providers, since one of them may be what crashed. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <DeadEnd
      icon={TriangleAlert}
      tone="danger"
      title="Something went wrong"
      message="Your answers and photos are safe on this device, and will be sent as usual."
      action={{ label: 'Try again', icon: RefreshCw, onPress: retry }}
    />
  );
}
