import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormText, FormTime } from '@/components/ui/Form';
import { useBoundField } from '@/components/ui/useBoundField';
import { WeekdaysField } from './WeekdaysField';

/** One shift of the surrounding form. `path` precedes its fields' names. */
export function ShiftFields({ path = '' }: { path?: string }): ReactElement {
  const { control } = useFormContext();
  const [start, end] = useWatch({ control, name: [`${path}start`, `${path}end`] });
  const { value, onChange, error } = useBoundField({ control, name: `${path}weekdays` });
  const overnight = Boolean(end) && end <= start;
  return (
    <>
      <FormText control={control} name={`${path}name`} label="Shift name" />
      <View className="flex-row gap-3">
        <FormTime control={control} name={`${path}start`} label="Start" className="flex-1" />
        <FormTime
          control={control}
          name={`${path}end`}
          label="End"
          hint={overnight ? 'The next day' : undefined}
          className="flex-1"
        />
      </View>
      <WeekdaysField
        label="Works on"
        hint={overnight ? 'Choose the days on which it starts.' : undefined}
        {...{ value, onChange, error }}
      />
    </>
  );
}
