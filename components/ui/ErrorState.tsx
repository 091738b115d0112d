import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import { failureOf } from './failure';
import { CircleAlert, RefreshCw, SearchX, WifiOff } from './icons';

function lookOf(error: unknown): ComponentProps<typeof EmptyState> {
  const { code, message } = failureOf(error);
  if (code === 'not_found') return { icon: SearchX, title: 'Not found', message };
  if (code !== 'unreachable')
    return { icon: CircleAlert, tone: 'danger', title: "This didn't load", message };
  return {
    icon: WifiOff,
    tone: 'warning',
    title: 'No connection',
    message: 'This needs the server. Try again when you have a signal.',
  };
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactElement {
  return (
    <View role="alert" aria-live="polite">
      <EmptyState
        {...lookOf(error)}
        action={onRetry && { label: 'Retry', icon: RefreshCw, onPress: onRetry }}
      />
    </View>
  );
}
