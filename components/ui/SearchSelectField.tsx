import { useState, type ReactElement } from 'react';
import { colors } from '@/config/theme';
import { Field } from './Field';
import { Check } from './icons';
import { ListRow } from './ListRow';
import { OptionSearch } from './OptionSearch';
import { PickerButton } from './PickerFace';
import type { SelectFieldProps } from './SelectField';
import { Sheet } from './Sheet';

/** One choice from a list too long to scroll, such as the time zones. The present choice stands first. */
export function SearchSelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === (value ?? ''));
  const choose = (next: Value): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <Field {...field}>
      <PickerButton {...field} text={chosen?.label} placeholder={placeholder} onPress={() => setOpen(true)} />
      <Sheet open={open} title={field.label} scroll={false} onClose={() => setOpen(false)}>
        <OptionSearch
          options={chosen ? [chosen, ...options.filter((option) => option !== chosen)] : options}
          renderOption={(option) => (
            <ListRow
              title={option.label}
              meta={option.hint}
              chevron={false}
              trailing={option === chosen && <Check size={20} color={colors.brand} />}
              onPress={() => choose(option.value)}
            />
          )}
        />
      </Sheet>
    </Field>
  );
}
