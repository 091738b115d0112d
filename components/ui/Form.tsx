import { createContext, type ReactElement, use } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from './DateField';
import { MultiSelectField, type MultiSelectFieldProps } from './MultiSelectField';
import { CountField, NumberField, type CountFieldProps, type NumberFieldProps } from './NumberField';
import { SearchSelectField } from './SearchSelectField';
import { Segmented } from './Segmented';
import { SelectField, type SelectFieldProps } from './SelectField';
import { SwitchField, type SwitchFieldProps } from './SwitchField';
import { TextField, type TextFieldProps } from './TextField';
import { TimeField, type TimeFieldProps } from './TimeField';
import { useBoundField, type Binding } from './useBoundField';

type Bound<Props, Values extends FieldValues, Valid> = Binding<Values, Valid> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onClear' | 'error' | 'ref'>;

/** Spread on a text field that takes an e-mail address. */
export const emailInput = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** What Enter does in the one-line text fields below. */
export const OnEnter = createContext<(() => void) | undefined>(undefined);

export function FormText<Values extends FieldValues, Valid>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Valid>): ReactElement {
  const { value, onChange, onBlur, ref, error } = useBoundField({ control, name });
  const onEnter = use(OnEnter);
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={props.multiline ? undefined : onEnter}
      error={error}
      {...props}
    />
  );
}

export function FormNumber<Values extends FieldValues, Valid>({
  control,
  name,
  ...props
}: Bound<NumberFieldProps, Values, Valid>): ReactElement {
  const { value, onChange, onBlur, ref, error } = useBoundField({ control, name });
  return <NumberField {...{ ref, value, onChange, onBlur, error }} {...props} />;
}

export function FormCount<Values extends FieldValues, Valid>({
  control,
  name,
  ...props
}: Bound<CountFieldProps, Values, Valid>): ReactElement {
  const { value, onChange, ref, error } = useBoundField({ control, name });
  return <CountField {...{ ref, value, onChange, error }} {...props} />;
}

/** An option whose value is '' stands for null: "No owner". */
export function FormSelect<Values extends FieldValues, Valid>({
  searchable,
  ...props
}: Bound<SelectFieldProps, Values, Valid> & { searchable?: boolean }): ReactElement {
  const { value, onChange, error } = useBoundField(props);
  const Select = searchable ? SearchSelectField : SelectField;
  return (
    <Select<string> {...props} value={value} error={error} onChange={(next) => onChange(next || null)} />
  );
}

export function FormMultiSelect<Values extends FieldValues, Valid>(
  props: Bound<MultiSelectFieldProps, Values, Valid>,
): ReactElement {
  const { value, onChange, error } = useBoundField(props);
  return <MultiSelectField {...props} value={value ?? []} onChange={onChange} error={error} />;
}

export function FormSegmented<Values extends FieldValues, Valid>(
  props: Bound<SelectFieldProps, Values, Valid>,
): ReactElement {
  const { value, onChange, error } = useBoundField(props);
  return <Segmented<string> {...props} {...{ value, onChange, error }} />;
}

export function FormSwitch<Values extends FieldValues, Valid>(
  props: Bound<SwitchFieldProps, Values, Valid>,
): ReactElement {
  const { value, onChange, error } = useBoundField(props);
  return <SwitchField {...props} value={Boolean(value)} onChange={onChange} error={error} />;
}

/** An `optional` date can be cleared, to null. */
export function FormDate<Values extends FieldValues, Valid>({
  optional,
  ...props
}: Bound<DateFieldProps, Values, Valid> & { optional?: boolean }): ReactElement {
  const { value, onChange, error } = useBoundField(props);
  return (
    <DateField
      {...props}
      {...{ value, onChange, error }}
      onClear={optional ? () => onChange(null) : undefined}
    />
  );
}

export function FormTime<Values extends FieldValues, Valid>(
  props: Bound<TimeFieldProps, Values, Valid>,
): ReactElement {
  const { value, onChange, error } = useBoundField(props);
  return <TimeField {...props} {...{ value, onChange, error }} />;
}
