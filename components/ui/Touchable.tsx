import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
}

const toggles: PressableProps['role'][] = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of everything that can be tapped: a button unless told otherwise, which dims while pressed. */
export function Touchable({
  role = 'button',
  className = '',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  // react-native-web lets the space bar press buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      className={`active:opacity-60 ${className}`}
      onPress={() => onPress?.()}
      {...(Platform.OS === 'web' && toggles.includes(role) && { onKeyDown })}
      {...props}
    />
  );
}
