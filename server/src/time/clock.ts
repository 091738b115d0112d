import { type Instant, toInstant } from '@tierwalk/domain';

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => toInstant(Date.now()) };
