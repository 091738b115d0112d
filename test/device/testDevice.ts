// A phone in memory. It loads in plain Node, so the app's store can also be driven against the real server.
import { randomUUID } from 'node:crypto';
import type { AppServices, Credentials } from '@/services/appServices';
import { createClock } from '@/services/clock';
import { createHttp, type Fetch } from '@/services/http';
import { memoryPhotos } from './memoryPhotos';

/** A Tuesday, 08:30 in Detroit: the day shift is open. */
export const NOW = '2026-11-03T13:30:00.000Z';

function signal<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
    listen(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Its disk and keychain outlast the app: each call of `services` is a fresh start on the same device. */
export function testDevice() {
  const network = signal<void>();
  const foreground = signal<boolean>();
  const disk = new Map<string, string>();
  const madeAt = Date.now();

  const device = {
    disk,
    photos: memoryPhotos(),
    keychain: null as Credentials | null,
    online: true,
    active: true,
    /** The device's own clocks. The wall clock runs on from NOW. */
    time: { wall: () => Date.parse(NOW) + Date.now() - madeAt, steady: () => Date.now() },
    storage: {
      getAllKeys: async () => [...disk.keys()],
      getItem: async (key: string) => disk.get(key) ?? null,
      setItem: async (key: string, value: string) => void disk.set(key, value),
      multiRemove: async (keys: readonly string[]) => keys.forEach((key) => disk.delete(key)),
    },
    tokens: {
      read: async (): Promise<Credentials | null> => device.keychain,
      write: async (credentials: Credentials) => void (device.keychain = credentials),
      clear: async () => void (device.keychain = null),
    },
    /** The keys of one shelf, of every user. */
    keysOn: (shelf: string) => [...disk.keys()].filter((key) => key.includes(`|${shelf}|`)),
    setOnline(online: boolean) {
      device.online = online;
      network.emit();
    },
    setActive(active: boolean) {
      device.active = active;
      foreground.emit(active);
    },
    services(serverUrl: string, fetch: Fetch): AppServices {
      const clock = createClock(serverUrl, device.storage, device.time);
      const overNetwork: Fetch = (url, init) =>
        device.online ? fetch(url, init) : Promise.reject(new TypeError('Network request failed'));
      return {
        serverUrl,
        clock,
        http: createHttp(serverUrl, overNetwork, clock),
        storage: device.storage,
        tokens: device.tokens,
        network: { onChange: network.listen },
        foreground: { isActive: () => device.active, onChange: foreground.listen },
        ...device.photos,
        newId: randomUUID,
      };
    },
  };
  return device;
}

export type TestDevice = ReturnType<typeof testDevice>;
