import type { ReactElement } from 'react';
import { View } from 'react-native';
import { X } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import type { FilterSign, FilterValues } from './filters';

interface FilterSignsProps {
  signs: readonly FilterSign[];
  onChange: (change: FilterValues) => void;
}

export function FilterSigns({ signs, onChange }: FilterSignsProps): ReactElement | null {
  if (signs.length === 0) return null;
  return (
    <View className="-mt-2 flex-row flex-wrap gap-x-2">
      {signs.map(({ label, removal }) => (
        <Pill
          key={label}
          label={label}
          iconAfter={X}
          aria-label={`Remove ${label}`}
          onPress={() => onChange(removal)}
        />
      ))}
    </View>
  );
}
