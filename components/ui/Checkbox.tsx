import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/config/theme';
import type { FieldProps } from './Field';
import { Check } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps extends Omit<FieldProps, 'error'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({
  label,
  hideLabel,
  hint,
  value,
  onChange,
  disabled,
  className = '',
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-12 flex-row items-center gap-3 py-1 ${hideLabel ? 'w-12 justify-center' : ''} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-md border-2 ${value ? 'border-brand bg-brand' : 'border-secondary bg-white'}`}
      >
        {value && <Check size={16} strokeWidth={3} color={colors.white} />}
      </View>
      {!hideLabel && (
        <View className="shrink">
          <Text weight="medium" tone="heading">
            {label}
          </Text>
          {hint ? <Text variant="meta">{hint}</Text> : null}
        </View>
      )}
    </Touchable>
  );
}
