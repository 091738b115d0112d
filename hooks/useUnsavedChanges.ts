import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Href } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { goBack } from './goBack';
import { useConfirm, type Confirmation } from './useConfirm';

const discardChanges: Confirmation = {
  title: 'Discard your changes?',
  message: "What you changed here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Asks before the screen is left with unsaved changes, by any means. Gives a way to go back unasked. */
export function useUnsavedChanges(unsaved: boolean, fallback: Href = '/'): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const leaving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (leaving.current || (await confirm(discardChanges))) navigation.dispatch(data.action);
    // The browser's Back has changed the address already.
    else if (Platform.OS === 'web' && data.action.type === 'RESET') window.history.forward();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return () => {
    // A slow save may end after the user has gone elsewhere.
    if (!navigation.isFocused()) return;
    leaving.current = true;
    goBack(fallback);
  };
}
