import { yupResolver } from '@hookform/resolvers/yup';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import type { Role } from '@tierwalk/domain';
import { UiProvider } from '@/components/context/UiProvider';
import { AppShell } from '@/components/navigation/AppShell';
import { AppTabs } from '@/components/navigation/AppTabs';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormNumber, FormSwitch, FormText } from '@/components/ui/Form';
import { Text } from '@/components/ui/Text';

const schema = yup.object({
  shifts: yup.array(yup.object({ name: yup.string().required('Name the shift') })).required(),
  min: yup.number().nullable().defined(),
  active: yup.boolean().required(),
});

function Editor({ save }: { save: jest.Mock }) {
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { shifts: [{ name: 'Day' }], min: null, active: true },
  });
  return (
    <EditorScreen title="Shifts" fallback="/plant" form={form} onSave={save} savedMessage="Shifts saved">
      <FormText control={form.control} name="shifts.0.name" label="Name" />
      <FormNumber control={form.control} name="min" label="Minimum" />
      <FormSwitch control={form.control} name="active" label="Active" />
    </EditorScreen>
  );
}

function open(initialUrl: string, { save = jest.fn(), role = 'admin' as Role } = {}) {
  renderRouter(
    {
      _layout: () => (
        <UiProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </UiProvider>
      ),
      '(app)/_layout': () => <AppShell user={{ displayName: 'Ada', role }} plantName="Riverside" />,
      '(app)/(tabs)/_layout': AppTabs,
      '(app)/(tabs)/index': () => <Text>The home screen</Text>,
      '(app)/(tabs)/findings': () => <Text>The findings screen</Text>,
      '(app)/plant/index': () => <Text>The plant screen</Text>,
      '(app)/plant/shifts': () => <Editor save={save} />,
    },
    { initialUrl },
  );
}

const press = async (name: string, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('an admin who followed a link saves a negative number typed with a comma, and lands on the list', async () => {
  const save = jest.fn();
  open('/plant/shifts', { save });
  await type('Minimum', '-4,50');
  await press('Active', 'switch');
  expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('-4,50');
  await press('Save');

  expect(save).toHaveBeenCalledWith({ shifts: [{ name: 'Day' }], min: -4.5, active: false });
  expect(await screen.findByText('The plant screen')).toBeVisible();
  expect(screen.getByText('Shifts saved')).toBeVisible();
});

test('wrong fields say what is wrong, and nothing is sent', async () => {
  const save = jest.fn();
  open('/plant/shifts', { save });
  await type('Name', '');
  await type('Minimum', '1.2.3');
  await press('Save');

  expect(await screen.findByText('Name the shift')).toBeVisible();
  expect(screen.getByText('Enter a number')).toBeVisible();
  expect(save).not.toHaveBeenCalled();
});

test("every part of the server's refusal is shown, and a field's part goes when it is corrected", async () => {
  const fields = { 'shifts[0].name': 'That name is taken', timeZone: 'Unknown time zone' };
  open('/plant/shifts', {
    save: jest.fn().mockRejectedValue({ status: 422, code: 'invalid', message: '', fields }),
  });
  await type('Name', 'Night');
  await press('Save');

  expect(await screen.findByText('That name is taken')).toBeVisible();
  expect(screen.getByText('Unknown time zone')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night');

  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Late'));
  expect(screen.queryByText('That name is taken')).toBeNull();
});

test('going back with unsaved changes asks first', async () => {
  open('/plant');
  await screen.findByText('The plant screen');
  act(() => router.push('/plant/shifts'));
  await type('Name', 'Night');

  act(() => router.back());
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night');

  await press('Close');
  await press('Discard');
  expect(await screen.findByText('The plant screen')).toBeVisible();
});

test('an admin goes to Plant and back to a tab by the menu', async () => {
  open('/');
  await press('Menu');
  await press('Plant');
  expect(await screen.findByText('The plant screen')).toBeVisible();

  await press('Menu');
  await press('Findings');
  expect(await screen.findByText('The findings screen')).toBeVisible();

  await press('Home', 'tab');
  expect(await screen.findByText('The home screen')).toBeVisible();
});

test("an auditor is told that an admin's screen is for admins, and the menu doesn't offer it", async () => {
  open('/plant/shifts', { role: 'auditor' });
  expect(await screen.findByText('This screen is for admins')).toBeVisible();
  expect(screen.queryByLabelText('Name')).toBeNull();

  await press('Menu');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Plant' })).toBeNull();
});
