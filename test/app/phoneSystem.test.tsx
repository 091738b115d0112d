import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { page } from '../device/replies';
import { aQuestion } from '../device/samples';
import { tap, type } from './gestures';
import { pass, renderApp } from './harness';
import { openWalk } from './walk/walking';

test('a screen shrinks above the keyboard, and gets all of its height back', async () => {
  await renderApp('/');
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View).children[0] as any;
  fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } });
  const keyboard = async (change: 'Show' | 'Hide', screenY: number) => {
    for (const when of ['Will', 'Did'])
      act(() => DeviceEventEmitter.emit(`keyboard${when}${change}`, { endCoordinates: { screenY } }));
    await pass();
  };

  await keyboard('Show', 500);
  expect(frame).toHaveStyle({ paddingBottom: 300 });
  // Android puts a hidden keyboard's top at the screen's height less both system bars.
  await keyboard('Hide', 800 - 24 - 48);
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});

test('a message outlasts the sheet that gave it, and shows above the next', async () => {
  await renderApp('/questions', { replies: { 'GET /questions': { ...page([aQuestion()]), total: 1 } } });
  await tap('More actions');
  await tap(/Export as CSV/);
  expect(screen.getByText(/cannot be reached/)).toBeVisible();

  await tap('More actions');
  const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible)!;
  expect(within(sheet).getByText(/cannot be reached/)).toBe(screen.getByText(/cannot be reached/));
});

if (Platform.OS === 'ios')
  test('a swipe to the question before is not taken for leaving the walk', async () => {
    await openWalk();
    let stackScreen = screen.getByText('1 / 3');
    while (!('fullScreenSwipeEnabled' in stackScreen.props)) stackScreen = stackScreen.parent!;
    expect(String(stackScreen.props.fullScreenSwipeEnabled)).toBe('false');
  });

if (Platform.OS === 'android')
  test('the system’s Back goes back one step of Plant setup', async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('/setup', { plant: null });
    await type('Plant name', 'Riverside');
    await tap('Next');
    expect(screen.getByText('Shift pattern')).toBeVisible();

    const [, newestListener] = listening.mock.lastCall!;
    act(() => void newestListener());
    expect(screen.getByLabelText('Plant name')).toHaveDisplayValue('Riverside');
  });
