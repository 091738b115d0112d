import { isApiError } from './apiError';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;
const LONGEST_RETRY_AFTER_MS = 3_600_000;

interface Runner {
  /** Starts on the work, unless it is at it already or is backing off. */
  run: () => void;
  /** Cuts a backoff short, but not a wait that the server asked for. */
  wake: () => void;
  stop: () => void;
}

/** Takes one step at a time while there is work, and backs off after a step that rejects. */
export function createRunner(hasWork: () => boolean, step: () => Promise<unknown>): Runner {
  let state: 'idle' | 'working' | 'backingOff' | 'toldToWait' | 'stopped' = 'idle';
  let failures = 0;
  let wokenMeanwhile = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function resume(): void {
    clearTimeout(timer);
    state = 'idle';
    run();
  }

  function succeeded(): void {
    failures = 0;
    if (state !== 'stopped') resume();
  }

  function failed(error: unknown): void {
    if (state === 'stopped') return;
    // A step that began on the old network says nothing about the new one.
    if (wokenMeanwhile) failures = 0;
    const asked = Math.min(
      ((isApiError(error) && error.retryAfterSeconds) || 0) * 1000,
      LONGEST_RETRY_AFTER_MS,
    );
    const backoff = Math.min(FIRST_DELAY_MS * 2 ** failures++, LONGEST_DELAY_MS);
    state = asked > 0 ? 'toldToWait' : 'backingOff';
    // The jitter keeps a plant's tablets from all returning at once.
    timer = setTimeout(resume, Math.max(asked, backoff * (0.5 + Math.random() / 2)));
  }

  function run(): void {
    if (state !== 'idle' || !hasWork()) return;
    state = 'working';
    wokenMeanwhile = false;
    step().then(succeeded, failed);
  }

  return {
    run,
    wake() {
      wokenMeanwhile = true;
      if (state === 'backingOff') failures = 0;
      if (state === 'backingOff' || state === 'idle') resume();
    },
    stop() {
      clearTimeout(timer);
      state = 'stopped';
    },
  };
}
