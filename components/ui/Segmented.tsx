import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from './Field';
import type { SelectFieldProps } from './SelectField';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among two to four, all in view. */
export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: Omit<SelectFieldProps<Value>, 'placeholder'>): ReactElement {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className={`flex-row flex-wrap rounded-xl border bg-inset ${field.error ? 'border-danger-solid' : 'border-edge'} ${field.disabled ? 'opacity-60' : ''}`}
      >
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={checked}
              disabled={field.disabled}
              onPress={() => onChange(option.value)}
              className="-my-px min-h-12 max-w-full grow rounded-xl px-[3px] py-1"
            >
              <View className={`grow justify-center rounded-lg px-2 ${checked ? 'bg-brand' : ''}`}>
                <Text variant="strong" tone={checked ? 'inverse' : 'body'} className="text-center">
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
