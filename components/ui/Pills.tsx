import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useWidth } from '@/hooks/useWidth';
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
  const row = useRef<ScrollView>(null);
  const { width } = useWidth();
  const [middles, setMiddles] = useState<Partial<Record<string, number>>>({});
  const middle = middles[value ?? ''];
  // A link can choose a pill that lies past the screen's edge.
  useEffect(() => {
    if (middle !== undefined) row.current?.scrollTo({ x: Math.max(0, middle - width / 2) });
  }, [middle, width]);
  return (
    <View role="radiogroup" aria-label={label} className="-mx-4 shrink md:mx-0">
      <ScrollView
        ref={row}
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
            onLayout={({ nativeEvent: { layout } }) =>
              setMiddles((known) => ({ ...known, [option.value]: layout.x + layout.width / 2 }))
            }
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
