import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { Network } from './appServices';

/** Where a browser has the Network Information API, NetInfo listens to that alone and misses these events. */
const browserNetwork: Network = {
  onChange(listener) {
    const listening = new AbortController();
    for (const event of ['online', 'offline'])
      window.addEventListener(event, listener, { signal: listening.signal });
    return () => listening.abort();
  },
};

export function watchNetwork(serverUrl: string): Network {
  if (Platform.OS === 'web') return browserNetwork;
  // Left alone, NetInfo probes Google. The app asks its own server instead.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  return { onChange: (listener) => NetInfo.addEventListener(listener) };
}
