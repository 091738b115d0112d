import { weekdayName, WEEKDAYS } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import { toggled } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface WeekdaysFieldProps extends FieldProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdaysField({ value, onChange, ...field }: WeekdaysFieldProps): ReactElement {
  return (
    <Field {...field}>
      {/* It reaches into the card's padding, so that seven targets of 44 fit on a small phone. */}
      <View role="group" aria-label={field.label} className="-mx-2 max-w-md flex-row">
        {WEEKDAYS.map((day) => {
          const checked = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={checked}
              onPress={() => onChange(toggled(value, day).sort())}
              className={`grow basis-0 ${day === 1 ? 'pl-2' : 'pl-0.5'} ${day === 7 ? 'pr-2' : 'pr-0.5'}`}
            >
              <View
                className={`min-h-12 items-center justify-center rounded-xl border ${checked ? 'border-brand bg-brand' : 'border-edge bg-white'}`}
              >
                <Text
                  variant="meta"
                  weight="semibold"
                  tone={checked ? 'inverse' : 'body'}
                  maxFontSizeMultiplier={1.3}
                >
                  {weekdayName(day)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
