import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';

/** For a view that fills the window. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  // Edge to edge, Android reports a hidden keyboard as high as the system's bars, which would leave a gap.
  const enabled = useKeyboardOpen() || Platform.OS !== 'android';
  return <KeyboardAvoidingView behavior="padding" enabled={enabled} {...props} />;
}
