import { describeDate, describeDay } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { X } from './icons';
import { MomentPicker } from './MomentPicker';

export interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD, as are `min` and `max`. */
  value: string | null | undefined;
  onChange: (day: string) => void;
  /** Offers a button that empties the field. */
  onClear?: () => void;
  min?: string;
  max?: string;
  placeholder?: string;
  /** Shows "13 Nov 2026" in place of "Fri 13 Nov". */
  withYear?: boolean;
}

export function DateField({
  onClear,
  withYear,
  min = '2000-01-01',
  max = '2099-12-31',
  placeholder = 'Choose a date',
  ...props
}: DateFieldProps): ReactElement {
  const { value, label, disabled } = props;
  const inWords = withYear ? describeDate : describeDay;
  return (
    <Field {...props}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <MomentPicker
            mode="date"
            text={value ? inWords(value) : undefined}
            {...{ min, max, placeholder }}
            {...props}
          />
        </View>
        {onClear && value ? (
          <IconButton
            icon={X}
            variant="secondary"
            label={`Clear ${label}`}
            disabled={disabled}
            onPress={onClear}
          />
        ) : null}
      </View>
    </Field>
  );
}
