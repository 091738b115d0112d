import { fireEvent, screen } from '@testing-library/react-native';
import { pass, settle } from './harness';

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export const choose = (name: string | RegExp) => tap(name, 'radio');

export const tick = (name: string | RegExp) => tap(name, 'checkbox');

/** For a dialog's button that has the name of the one that opened it. */
export async function tapInDialog(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await settle();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}
