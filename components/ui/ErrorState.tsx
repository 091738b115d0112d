import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import { failureOf } from './failure';
import { CircleAlert, RefreshCw, WifiOff } from './icons';

const offline = {
  icon: WifiOff,
  tone: 'warning',
  title: 'No connection',
  message: 'This needs the server. Try again when you have a signal.',
} as const;

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactElement {
  const { code, message } = failureOf(error);
  const failed = { icon: CircleAlert, tone: 'danger', title: "This didn't load", message } as const;
  return (
    <View role="alert" aria-live="polite">
      <EmptyState
        {...(code === 'unreachable' ? offline : failed)}
        action={onRetry && { label: 'Retry', icon: RefreshCw, onPress: onRetry }}
      />
    </View>
  );
}
