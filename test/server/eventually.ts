import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE = 45_000;

/** Repeats a check until it passes, for what another process does in its own time. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  const deadline = Date.now() + PATIENCE;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(50);
    }
  }
}
