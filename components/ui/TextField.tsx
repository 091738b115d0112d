import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/config/theme';
import { Field, inputFrame, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Eye, EyeOff, type Icon } from './icons';
import { memoDespite } from './memoDespite';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: Icon;
  /** Hides the text, with a button that reveals it. */
  password?: boolean;
  /** The least height of a multiline field, in lines. */
  lines?: number;
  /** A white ground, for a field that stands on the page and not on a card. */
  onPage?: boolean;
  /** Stands inside the frame, after the text. */
  trailing?: ReactNode;
}

/** Lets a 48 px button lie over the frame's border and padding. */
export const inFrame = '-my-px -mr-3';

const heightOf = (lines: number): number => 26 + 20 * lines;

export const TextField = memoDespite(
  'onChangeText',
  function TextField({
    label,
    hideLabel,
    hint,
    error,
    disabled,
    className,
    icon: Glyph,
    password,
    lines = 3,
    onPage,
    trailing,
    onFocus,
    onBlur,
    ...input
  }: TextFieldProps): ReactElement {
    const [focused, setFocused] = useState(false);
    const [revealed, setRevealed] = useState(false);
    const [isFull, setIsFull] = useState(false);
    return (
      <Field {...{ label, hideLabel, hint, error, className }}>
        <View className={`${inputFrame({ focused, error, disabled })} ${onPage ? 'bg-white' : 'bg-inset'}`}>
          {Glyph && <Glyph size={18} color={colors.secondary} />}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-disabled={disabled}
            readOnly={disabled}
            placeholderTextColor={colors.secondary}
            maxFontSizeMultiplier={2}
            className="w-0 grow self-stretch px-0 py-3 font-regular text-[14px] text-heading web:leading-5 web:outline-none"
            {...(input.multiline && {
              textAlignVertical: 'top',
              style: { minHeight: heightOf(lines), maxHeight: heightOf(lines + 4) },
              // iOS leaves a field that can scroll under the keyboard, so it scrolls only once it cannot grow.
              scrollEnabled: isFull,
              onLayout: ({ nativeEvent }) => setIsFull(nativeEvent.layout.height > heightOf(lines + 3)),
            })}
            {...(password && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            {...input}
          />
          {trailing}
          {password && (
            <IconButton
              icon={revealed ? EyeOff : Eye}
              label={revealed ? 'Hide password' : 'Show password'}
              className={inFrame}
              onPress={() => setRevealed(!revealed)}
            />
          )}
        </View>
      </Field>
    );
  },
);
