import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';

interface OverlayProps {
  open: boolean;
  /** What a screen reader calls the dialog. */
  label: string;
  /** Called for Escape and for Android's back. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window and holds the focus. */
export function Overlay({ open, label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={open}
      aria-label={label}
      // In a browser a fading dialog stays in the page, with its fields, and ignores Escape meanwhile.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Dims what lies behind a dialog. It is no Pressable, which would take the keyboard's focus. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const tap =
    Platform.OS === 'web'
      ? { onClick: onPress }
      : { onStartShouldSetResponder: () => true, onResponderRelease: onPress };
  return <View aria-hidden className="absolute inset-0 bg-scrim" {...tap} />;
}
