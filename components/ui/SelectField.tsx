import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/config/theme';
import { Field, type FieldProps } from './Field';
import type { Option } from './options';
import { NO_CHOICE, PickerCover, unseen } from './PickerFace';
import { PickerSheet } from './PickerSheet';

export interface SelectFieldProps<Value extends string = string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** The system's own list: a menu in a browser and on Android, and a wheel in a sheet on iOS. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = NO_CHOICE,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [turnedTo, setTurnedTo] = useState<Value>();
  const chosen = options.find((option) => option.value === (value ?? ''));
  const face = { ...field, text: chosen?.label, placeholder };
  const items = options.map((option) => (
    <Picker.Item key={option.value} label={option.label} value={option.value} />
  ));
  const choose = (next: string | undefined): void => {
    const option = options.find((candidate) => candidate.value === next);
    if (option && option !== chosen) onChange(option.value);
  };

  return (
    <Field {...field}>
      {Platform.OS === 'ios' ? (
        <PickerSheet
          {...face}
          onOpen={() => setTurnedTo((chosen ?? options[0])?.value)}
          onDone={() => choose(turnedTo)}
        >
          <Picker
            accessibilityLabel={field.label}
            selectedValue={turnedTo}
            onValueChange={(next) => setTurnedTo(next)}
            itemStyle={{ color: colors.heading }}
          >
            {items}
          </Picker>
        </PickerSheet>
      ) : (
        <PickerCover {...face}>
          <Picker<string>
            accessibilityLabel={field.label}
            prompt={field.label}
            enabled={!field.disabled}
            selectedValue={chosen?.value ?? ''}
            onValueChange={choose}
            style={unseen}
          >
            {!chosen && <Picker.Item label={placeholder} value="" enabled={false} />}
            {items}
          </Picker>
        </PickerCover>
      )}
    </Field>
  );
}
