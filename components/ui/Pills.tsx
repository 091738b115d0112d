import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Option } from './options';
import { Pill } from './Pill';

interface PillsProps<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among filters. On a phone the row scrolls out to the screen's edges. */
export function Pills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PillsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-4 shrink md:mx-0">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 md:px-0"
      >
        {options.map((option) => (
          <Pill
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            selected={option.value === value}
            label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
