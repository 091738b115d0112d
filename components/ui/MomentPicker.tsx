import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { colors } from '@/config/theme';
import { dateToDay, dayToDate } from './dates';
import type { FieldProps } from './Field';
import { Calendar, Clock } from './icons';
import { PickerButton, PickerCover, unseen } from './PickerFace';
import { PickerSheet } from './PickerSheet';

const modes = {
  date: { icon: Calendar, toDate: dayToDate, toValue: dateToDay },
  time: {
    icon: Clock,
    // On a day when no clock changed, so that every time exists.
    toDate: (time: string) => parseISO(`2024-01-10T${time}`),
    toValue: (date: Date) => format(date, 'HH:mm'),
  },
};

interface MomentPickerProps extends Pick<FieldProps, 'label' | 'error' | 'disabled'> {
  mode: keyof typeof modes;
  /** YYYY-MM-DD or HH:mm, as are `min` and `max`. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  text?: string;
  placeholder?: string;
}

function BrowserPicker({ mode, value, onChange, min, max, ...face }: MomentPickerProps): ReactElement {
  // Typing passes through half-written values, which the input must keep and the form must not see.
  const [typed, setTyped] = useState<string>();
  return (
    <PickerCover {...face} icon={modes[mode].icon}>
      <input
        type={mode}
        aria-label={face.label}
        aria-invalid={Boolean(face.error)}
        disabled={face.disabled}
        value={typed ?? value ?? ''}
        min={min}
        max={max}
        style={typed === undefined ? { ...unseen, cursor: 'pointer' } : undefined}
        className="absolute inset-0.5 rounded-[10px] bg-inset px-3 font-regular text-sm text-heading outline-none"
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyDown={({ currentTarget }) => setTyped(currentTarget.value)}
        onBlur={() => setTyped(undefined)}
        onChange={({ target }) => {
          if (typed !== undefined) setTyped(target.value);
          if (target.value && target.validity.valid) onChange(target.value);
        }}
      />
    </PickerCover>
  );
}

function PhonePicker({ mode, value, onChange, min, max, ...face }: MomentPickerProps): ReactElement {
  const { icon, toDate, toValue } = modes[mode];
  const [turnedTo, setTurnedTo] = useState(() => new Date());
  const limits = { minimumDate: min ? toDate(min) : undefined, maximumDate: max ? toDate(max) : undefined };
  const start = (): Date => {
    const wanted = value || toValue(new Date());
    if (min && wanted < min) return toDate(min);
    return toDate(max && wanted > max ? max : wanted);
  };
  const choose = (date: Date): void => {
    if (toValue(date) !== value) onChange(toValue(date));
  };

  if (Platform.OS === 'android') {
    const open = (): void =>
      DateTimePickerAndroid.open({
        mode,
        value: start(),
        is24Hour: true,
        ...limits,
        onChange: (event, date) => event.type === 'set' && date && choose(date),
      });
    return <PickerButton {...face} icon={icon} onPress={open} />;
  }
  return (
    <PickerSheet {...face} icon={icon} onOpen={() => setTurnedTo(start())} onDone={() => choose(turnedTo)}>
      <View className="items-center">
        <DateTimePicker
          accessibilityLabel={face.label}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="light"
          accentColor={colors.brand}
          value={turnedTo}
          {...limits}
          onChange={(_event, date) => date && setTurnedTo(date)}
        />
      </View>
    </PickerSheet>
  );
}

/** The system's own picker of a date or a time. */
export const MomentPicker = Platform.OS === 'web' ? BrowserPicker : PhonePicker;
