import { field, type Instant, toInstant } from '@tierwalk/domain';
import { object } from 'yup';
import { type Route, route } from '../../server/src/http/route';
import { tick } from '../../server/src/jobs/tick';
import type { Services } from '../../server/src/services';
import type { Clock } from '../../server/src/time/clock';

interface DevClock extends Clock {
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

export function clockRoute(clock: DevClock, services: Services): Route {
  return route({
    method: 'put',
    path: '/dev/clock',
    access: 'public',
    input: object({ now: field.instant().required() }),
    handler: async (_context, { now }) => {
      clock.set(now);
      await tick(services);
      return { now: clock.now() };
    },
  });
}
