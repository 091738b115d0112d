import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { NoServerScreen } from '@/components/session/NoServerScreen';
import { watchNetwork } from '@/services/network';
import { readServerAddress } from '@/services/serverAddress';
import { tokenStore } from '@/services/tokenStore';
import { openHome } from './offlineStories';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

test('firewalled plant: the system says there is no internet, yet the outbox drains with no banner', async () => {
  const { server, answer } = await openHome(
    {},
    { services: { network: watchNetwork('https://tierwalk.test') } },
  );
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  act(() => listener({ isConnected: false, isInternetReachable: false } as any));
  await answer(['yes', 'yes']);
  expect(server.answers()).toHaveLength(2);
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('NetInfo probes no other host', () => {
  watchNetwork('https://tierwalk.test');
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityUrl).toBe('https://tierwalk.test/health');
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

test('a phone keeps its token in the keychain', async () => {
  const credentials = { serverUrl: 'https://tierwalk.test', userId: 'someone', token: 'secret' };
  await tokenStore.write(credentials);
  const [, saved] = jest.mocked(SecureStore.setItemAsync).mock.lastCall!;
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(saved);
  expect(await tokenStore.read()).toEqual(credentials);
});

test.each([
  [' https://audits.plant.test/ ', 'https://audits.plant.test'],
  ['https://plant.test/tierwalk/', 'https://plant.test/tierwalk'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
])('the server’s address may be %s', (setting, url) => {
  expect(readServerAddress(setting)).toEqual({ url });
});

test.each([undefined, 'audits.plant.test', 'http://audits.plant.test', 'http://localhost.plant.test'])(
  'an app built with the address %s says what to set',
  async (setting) => {
    const address = readServerAddress(setting);
    expect(address).toEqual({ problem: expect.stringContaining(setting ?? 'without the address') });
    render(<NoServerScreen {...(address as { problem: string })} />);
    expect(await screen.findByText(/set EXPO_PUBLIC_SERVER_URL/)).toBeVisible();
  },
);
