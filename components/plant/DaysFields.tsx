import type { DateRange } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { useBoundField } from '@/components/ui/useBoundField';
import { usePlantTime } from '@/hooks/usePlantTime';

/** The `from` and `to` of the surrounding form, for days to come. The last day keeps up with the first. */
export function DaysFields(): ReactElement {
  const { today } = usePlantTime();
  const { control } = useFormContext<DateRange>();
  const from = useBoundField({ control, name: 'from' });
  const to = useBoundField({ control, name: 'to' });
  const moveStart = (day: string): void => {
    if (to.value === from.value || to.value < day) to.onChange(day);
    from.onChange(day);
  };
  return (
    <View className="flex-row gap-3">
      <DateField
        label="First day"
        className="flex-1"
        min={today}
        value={from.value}
        error={from.error}
        onChange={moveStart}
      />
      <DateField
        label="Last day"
        className="flex-1"
        min={from.value}
        value={to.value}
        error={to.error}
        onChange={to.onChange}
      />
    </View>
  );
}
