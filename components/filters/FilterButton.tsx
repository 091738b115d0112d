import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SlidersHorizontal } from '@/components/ui/icons';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import type { FilterChoice, FilterValues } from './filters';

interface FilterButtonProps {
  /** The sheet's title. */
  title: string;
  choices: readonly FilterChoice[];
  values: FilterValues;
  onChange: (change: FilterValues) => void;
  onClear: () => void;
  /** Further fields, under the choices. */
  children?: ReactNode;
}

/** Opens a sheet of filters. Each takes effect as it is chosen. */
export function FilterButton({
  title,
  choices,
  values,
  onChange,
  onClear,
  children,
}: FilterButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button variant="secondary" icon={SlidersHorizontal} label="Filter" onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        title={title}
        onClose={close}
        footer={
          <>
            <Button variant="secondary" label="Clear all" className="flex-1" onPress={onClear} />
            <Button label="Done" className="flex-1" onPress={close} />
          </>
        }
      >
        <View className="flex-row flex-wrap gap-x-2 gap-y-4">
          {choices.map(({ name, label, options }) => (
            <SelectField
              key={name}
              label={label}
              className="grow basis-2/5"
              options={[{ value: '', label: 'Any' }, ...options]}
              value={values[name]}
              onChange={(value) => onChange({ [name]: value })}
            />
          ))}
        </View>
        {children}
      </Sheet>
    </>
  );
}
