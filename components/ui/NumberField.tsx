import { readDecimal } from '@tierwalk/domain';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from './IconButton';
import { Minus, Plus } from './icons';
import { Text } from './Text';
import { inFrame, TextField, type TextFieldProps } from './TextField';

interface DecimalFieldProps extends TextFieldProps {
  unit?: string | null;
}

/** A number as text, exactly as typed. */
export function DecimalField({ unit, ...props }: DecimalFieldProps): ReactElement {
  return (
    <TextField
      // The number pads of iOS have no minus, in Safari too.
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' })}
      autoComplete="off"
      autoCorrect={false}
      trailing={unit ? <Text tone="secondary">{unit}</Text> : null}
      {...props}
    />
  );
}

export interface NumberFieldProps extends Omit<DecimalFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null | undefined;
  /** Null while the field is empty, and NaN while its text is no number. */
  onChange: (value: number | null) => void;
}

const toNumber = (text: string): number | null => (text.trim() ? Number(readDecimal(text) ?? NaN) : null);

/** Keeps what was typed, such as "-" or "4,50", for as long as it stands for the value. */
export function NumberField({ value = null, onChange, error, ...props }: NumberFieldProps): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <DecimalField
      value={Object.is(toNumber(typed), value) ? typed : String(value ?? '')}
      error={error && Number.isNaN(value) ? 'Enter a number' : error}
      onChangeText={(text) => {
        setTyped(text);
        onChange(toNumber(text));
      }}
      {...props}
    />
  );
}

export interface CountFieldProps extends NumberFieldProps {
  min: number;
  max: number;
}

/** A whole number that can be typed or stepped. */
export function CountField({ min, max, ...props }: CountFieldProps): ReactElement {
  const count = Math.round(props.value || 0);
  const step = (by: number): void => props.onChange(Math.min(max, Math.max(min, count + by)));
  return (
    <NumberField
      inputMode="numeric"
      trailing={
        <View className={`flex-row ${inFrame}`}>
          <IconButton
            icon={Minus}
            label="One fewer"
            disabled={props.disabled || count <= min}
            onPress={() => step(-1)}
          />
          <IconButton
            icon={Plus}
            label="One more"
            disabled={props.disabled || count >= max}
            onPress={() => step(1)}
          />
        </View>
      }
      {...props}
    />
  );
}
