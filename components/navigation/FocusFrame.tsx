import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

function BrowserFrame(props: ViewProps): ReactElement {
  const frame = useRef<View & HTMLElement>(null);
  const lastButton = useRef<HTMLElement>(null);
  const shown = useIsFocused();

  useEffect(() => {
    if (!shown) return;
    for (const target of [lastButton.current, frame.current])
      if (!frame.current?.contains(document.activeElement)) target?.focus({ preventScroll: true });
  }, [shown]);

  const remember = (): void => {
    const focused = document.activeElement;
    if (focused instanceof HTMLButtonElement && frame.current?.contains(focused))
      lastButton.current = focused;
  };
  return <View ref={frame} tabIndex={-1} onFocus={remember} {...props} />;
}

/**
 * A screen's outermost view. In a browser the keyboard's focus moves into the screen as it opens, and on coming back
 * returns to the button that led away. A phone's system does that by itself.
 */
export function FocusFrame(props: ViewProps): ReactElement {
  return Platform.OS === 'web' ? <BrowserFrame {...props} /> : <View {...props} />;
}
