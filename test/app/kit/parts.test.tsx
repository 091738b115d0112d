import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DataList } from '@/components/ui/DataList';
import { DateField } from '@/components/ui/DateField';
import { formatRange } from '@/components/ui/dates';
import { MultiSelectField } from '@/components/ui/MultiSelectField';
import type { Query } from '@/components/ui/QueryView';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';

const show = (part: ReactElement) =>
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>{part}</SafeAreaInsetsContext>,
  );
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const areas = Array.from({ length: 40 }, (_, index) => ({
  value: `${index + 1}`,
  label: `Press ${index + 1}`,
}));

test("a day picked just before midnight in the phone's calendar stays that day", () => {
  const picked = new Date(2026, 10, 16, 23, 59);
  const onChange = jest.fn();
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation((dialog) => dialog.onChange?.({ type: 'set' } as any, picked));
  show(<DateField label="Due date" value="2026-11-13" onChange={onChange} />);

  press('Due date: Fri 13 Nov');
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', { type: 'set' }, picked);
    press('Done');
  }
  expect(onChange.mock.calls).toEqual([['2026-11-16']]);
});

test("an area is chosen from the phone's own list", () => {
  const onChange = jest.fn();
  show(<SelectField label="Area" options={areas} value={null} onChange={onChange} />);

  if (Platform.OS === 'ios') press('Area: Choose');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '7');
  if (Platform.OS === 'ios') press('Done');
  expect(onChange.mock.calls).toEqual([['7']]);
});

test('"Select all" adds what the search found to what was chosen', async () => {
  const onChange = jest.fn();
  show(<MultiSelectField label="Areas" options={areas} value={['2']} onChange={onChange} />);

  press('Areas: Press 2');
  fireEvent.changeText(screen.getByLabelText('Search'), 'PRESS 9');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Select all 4' }, { timeout: 30_000 }));
  expect(onChange).toHaveBeenCalledWith(['2', '9', '19', '29', '39']);
});

describe('a list with no connection', () => {
  const error = { status: 0, code: 'unreachable', message: '' };
  const showList = (query: Query<string[]>) =>
    show(
      <DataList query={query} items={query.data} keyOf={String} renderCard={(item) => <Text>{item}</Text>} />,
    );

  test('keeps what it had loaded, and says that it may be out of date', () => {
    showList({ data: ['F-1'], currentData: ['F-1'], error, refetch: jest.fn() });
    expect(screen.getByText('F-1')).toBeVisible();
    expect(screen.getByText(/may be out of date/)).toBeVisible();
  });

  test("doesn't pass off the last filter's rows as the new one's, and offers Retry", () => {
    const refetch = jest.fn();
    showList({ data: ['F-1'], currentData: undefined, error, refetch });
    expect(screen.queryByText('F-1')).toBeNull();
    press('Retry');
    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['2026-10-05', '2026-11-08', '5 Oct – 8 Nov'],
  ['2026-11-09', '2026-11-15', '9–15 Nov'],
  ['2026-11-09', '2026-11-09', '9 Nov'],
  ['2025-12-29', '2026-01-04', '29 Dec 2025 – 4 Jan'],
  ['2025-03-01', '2025-03-31', '1–31 Mar 2025'],
])('in 2026, %s to %s reads "%s"', (from, to, text) => {
  expect(formatRange(from, to, '2026-11-10')).toBe(text);
});
