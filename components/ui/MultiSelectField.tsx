import { unique } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Checkbox } from './Checkbox';
import { Field, type FieldProps } from './Field';
import { Check, Plus } from './icons';
import { toggled, type Option } from './options';
import { OptionSearch } from './OptionSearch';
import { PickerSheet } from './PickerSheet';
import { Pill } from './Pill';
import { Text } from './Text';

export interface MultiSelectFieldProps<Value extends string = string> extends FieldProps {
  options: readonly Option<Value>[];
  /** In the order in which they were chosen. */
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  /** What the closed list says while nothing is chosen. */
  placeholder?: string;
  /** What to say when there are no options. */
  emptyText?: string;
  /** With more options than this, they go in a sheet. */
  mostChips?: number;
}

const MOST_CHIPS = 8;
const MOST_NAMED = 3;

/** Chips for a few options, and a searchable sheet for many. */
export function MultiSelectField<Value extends string>(props: MultiSelectFieldProps<Value>): ReactElement {
  return (
    <Field {...props}>
      {props.options.length > (props.mostChips ?? MOST_CHIPS) ? (
        <Checklist {...props} />
      ) : (
        <Chips {...props} />
      )}
    </Field>
  );
}

function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  emptyText = 'Nothing to choose from yet.',
}: MultiSelectFieldProps<Value>): ReactElement {
  if (options.length === 0) return <Text tone="secondary">{emptyText}</Text>;
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => {
        const checked = value.includes(option.value);
        return (
          <Pill
            key={option.value}
            role="checkbox"
            aria-checked={checked}
            selected={checked}
            disabled={disabled}
            icon={checked ? Check : Plus}
            label={option.label}
            onPress={() => onChange(toggled(value, option.value))}
          />
        );
      })}
    </View>
  );
}

function summarise(options: readonly Option[], value: readonly string[]): string {
  const labels = value.flatMap((chosen) => options.find((option) => option.value === chosen)?.label ?? []);
  if (labels.length === options.length) return `All ${options.length}`;
  return labels.length > MOST_NAMED ? `${labels.length} of ${options.length} chosen` : labels.join(', ');
}

function Checklist<Value extends string>({
  options,
  value,
  onChange,
  ...face
}: MultiSelectFieldProps<Value>): ReactElement {
  const selectAll = (found: Option<Value>[]): ReactElement => {
    const values = found.map((option) => option.value);
    return (
      <Checkbox
        label={`Select all ${found.length}`}
        className="border-b border-line"
        value={values.every((one) => value.includes(one))}
        onChange={(all) =>
          onChange(all ? unique([...value, ...values]) : value.filter((one) => !values.includes(one)))
        }
      />
    );
  };
  return (
    <PickerSheet {...face} text={summarise(options, value)} scroll={false}>
      <OptionSearch
        options={options}
        renderLead={selectAll}
        renderOption={(option) => (
          <Checkbox
            label={option.label}
            hint={option.hint}
            value={value.includes(option.value)}
            onChange={() => onChange(toggled(value, option.value))}
          />
        )}
      />
    </PickerSheet>
  );
}
