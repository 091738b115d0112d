import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { colors } from '@/config/theme';
import { inputFrame, type FieldProps } from './Field';
import { ChevronDown, type Icon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FaceProps extends Pick<FieldProps, 'label' | 'error' | 'disabled'> {
  /** The chosen value in words, if there is one. */
  text?: string;
  placeholder?: string;
  /** Stands before the text, in place of the chevron after it. */
  icon?: Icon;
}

export const NO_CHOICE = 'Choose';

function Face({
  text,
  placeholder = NO_CHOICE,
  icon: Glyph,
  ...state
}: FaceProps & { focused?: boolean }): ReactElement {
  return (
    <View aria-hidden aria-disabled={state.disabled} className={`${inputFrame(state)} bg-inset`}>
      {Glyph && <Glyph size={16} color={colors.secondary} />}
      <Text numberOfLines={2} tone={text ? 'heading' : 'secondary'} className="flex-1">
        {text || placeholder}
      </Text>
      {!Glyph && <ChevronDown size={18} color={colors.heading} />}
    </View>
  );
}

/** Looks like an input, and opens a sheet or one of the system's pickers. */
export function PickerButton({ onPress, ...face }: FaceProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label={`${face.label}: ${face.text || (face.placeholder ?? NO_CHOICE)}`}
      disabled={face.disabled}
      className="rounded-xl"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Face {...face} />
    </Touchable>
  );
}

/** The style of a system control that lies over a PickerCover. At no opacity, TalkBack would skip it. */
export const unseen = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: '100%',
  height: '100%',
  opacity: 0.001,
  fontSize: 16,
} as const;

/** Gives one of the system's own controls the look of our inputs. */
export function PickerCover({ children, ...face }: FaceProps & { children: ReactNode }): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View onFocus={() => setFocused(true)} onBlur={() => setFocused(false)}>
      <Face {...face} focused={focused} />
      {children}
    </View>
  );
}
