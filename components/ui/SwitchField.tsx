import type { ReactElement } from 'react';
import { Platform, Switch, View } from 'react-native';
import { colors, tones } from '@/config/theme';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchFieldProps extends Omit<FieldProps, 'hideLabel'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

function Track({ on }: { on: boolean }): ReactElement {
  // The browser's Switch holds an input, which would be a second control inside the row.
  if (Platform.OS === 'web') {
    return (
      <View className={`h-7 w-12 rounded-full p-0.5 ${on ? 'items-end bg-brand' : 'bg-neutral-solid'}`}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    );
  }
  return (
    <Switch
      value={on}
      thumbColor={colors.white}
      trackColor={{ true: colors.brand, false: tones.neutral.solid }}
    />
  );
}

/** The whole row is the switch, so a gloved thumb can't miss it. */
export function SwitchField({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  className,
}: SwitchFieldProps): ReactElement {
  return (
    <Field hideLabel {...{ label, error, className }}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="min-h-12 flex-row items-center gap-3"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="meta">{hint}</Text> : null}
        </View>
        <View
          aria-hidden
          pointerEvents="none"
          className={`flex-row items-center gap-2 ${disabled ? 'opacity-50' : ''}`}
        >
          <Text variant="label">{value ? 'On' : 'Off'}</Text>
          <Track on={value} />
        </View>
      </Touchable>
    </Field>
  );
}
