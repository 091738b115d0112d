import { monthOf, weekOf, type DateRange } from '@tierwalk/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { DateField } from './DateField';
import { formatRange, lastDays, lastMonth } from './dates';
import { FormError } from './FormError';
import { Calendar } from './icons';
import { Pill } from './Pill';
import { Sheet } from './Sheet';

export interface RangePreset extends DateRange {
  label: string;
}

interface DateRangePickerProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  /** The plant's date. */
  today: string;
  presets?: readonly RangePreset[];
  /** Says why a range can't be used, if it can't. */
  validate?: (range: DateRange) => string | undefined;
}

function pastRanges(today: string): RangePreset[] {
  return [
    { label: 'This week', from: weekOf(today).from, to: today },
    { label: 'This month', from: monthOf(today).from, to: today },
    { label: 'Last month', ...lastMonth(today) },
    { label: 'Last 30 days', ...lastDays(30, today) },
    { label: 'Last 90 days', ...lastDays(90, today) },
    { label: 'This year', from: `${today.slice(0, 4)}-01-01`, to: today },
  ];
}

export function DateRangePicker({
  value,
  onChange,
  today,
  presets = pastRanges(today),
  validate,
}: DateRangePickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState(value);
  const text = formatRange(value.from, value.to, today);
  const problem = draft.to < draft.from ? 'The range ends before it starts.' : validate?.(draft);
  const show = (): void => {
    setDraft(value);
    setOpen(true);
  };
  const apply = ({ from, to }: DateRange): void => {
    setOpen(false);
    onChange({ from, to });
  };
  return (
    <>
      <Pill icon={Calendar} label={text} aria-label={`Date range: ${text}`} onPress={show} />
      <Sheet
        open={open}
        title="Date range"
        onClose={() => setOpen(false)}
        footer={
          <Button label="Apply" className="flex-1" disabled={Boolean(problem)} onPress={() => apply(draft)} />
        }
      >
        <View className="flex-row flex-wrap gap-x-2">
          {presets.map((preset) => (
            <Pill
              key={preset.label}
              label={preset.label}
              selected={preset.from === draft.from && preset.to === draft.to}
              onPress={() => (validate?.(preset) ? setDraft(preset) : apply(preset))}
            />
          ))}
        </View>
        <View className="flex-row gap-2">
          <DateField
            withYear
            label="From"
            className="flex-1"
            value={draft.from}
            onChange={(from) => setDraft({ ...draft, from })}
          />
          <DateField
            withYear
            label="To"
            className="flex-1"
            value={draft.to}
            onChange={(to) => setDraft({ ...draft, to })}
          />
        </View>
        <FormError message={problem} />
      </Sheet>
    </>
  );
}
