import { type Instant, toInstant } from '@tierwalk/domain';
import type { Clock } from '../../server/src/time/clock';

export interface DevClock extends Clock {
  set(now: Instant): void;
}

/** A clock that can be set, forwards or backwards, and runs on from there. */
export function devClock(): DevClock {
  let offset = 0;
  return {
    now: () => toInstant(Date.now() + offset),
    set: (now) => {
      offset = Date.parse(now) - Date.now();
    },
  };
}
