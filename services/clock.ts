import { type Instant, toInstant } from '@tierwalk/domain';
import type { KeyValueStorage } from './shelf';

const SAVE_EVERY_MS = 10_000;

interface DeviceTime {
  /** The clock that a user can set. */
  wall: () => number;
  /** Milliseconds that only go forward. They start again with the app, and may pause while the device sleeps. */
  steady: () => number;
}

/** The server's time, as well as this device can tell. */
export interface Clock {
  now: () => Instant;
  restore: () => Promise<void>;
  /** Call it as a request leaves, and call its result with the time in the reply. */
  expectServerTime: () => (serverTime: string) => void;
}

export function createClock(serverUrl: string, storage: KeyValueStorage, device: DeviceTime): Clock {
  const key = `${serverUrl}|clock`;
  let offset = 0;
  let latest = { time: 0, steady: device.steady() };
  let savedTime = 0;

  function save(time: number): void {
    savedTime = time;
    // Unsaved, the correction still holds until the app ends.
    storage.setItem(key, JSON.stringify({ offset, time })).catch(() => undefined);
  }

  /** When the device's clock is turned back, time runs on from the latest that was seen. */
  function now(): Instant {
    const steady = device.steady();
    const corrected = device.wall() + offset;
    const time = Math.max(corrected, latest.time + Math.floor(steady - latest.steady));
    if (time === corrected) latest = { time, steady };
    if (time - savedTime >= SAVE_EVERY_MS) save(time);
    return toInstant(time);
  }

  /** The server read its clock between the request and the reply, so the offset moves only as far as that demands. */
  function correct(serverTime: number, sentAt: number): void {
    const steady = device.steady();
    const least = serverTime - device.wall();
    const before = offset;
    offset = Math.min(Math.max(offset, least), Math.max(least, serverTime - sentAt));
    latest = { time: device.wall() + offset, steady };
    if (offset !== before || latest.time < savedTime) save(latest.time);
  }

  return {
    now,
    async restore() {
      const saved: { offset: number; time: number } | null = await storage
        .getItem(key)
        .then((text) => JSON.parse(text ?? 'null'))
        .catch(() => null);
      if (!saved) return;
      offset = saved.offset;
      savedTime = saved.time;
      latest = { time: saved.time, steady: device.steady() };
    },
    expectServerTime() {
      const sentAt = device.wall();
      return (serverTime) => {
        const time = Date.parse(serverTime);
        if (!Number.isNaN(time)) correct(time, sentAt);
      };
    },
  };
}
