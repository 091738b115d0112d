import { field } from '@tierwalk/domain';
import { object } from 'yup';
import { type Route, route } from '../../server/src/http/route';
import { runMailSteps, tick } from '../../server/src/jobs/tick';
import type { Services } from '../../server/src/services';
import type { DevClock } from './clock';
import { outcomeInput, type PaymentStandIn } from './paymentStandIn';
import type { SmtpStandIn } from './smtpStandIn';

interface StandIns {
  clock: DevClock;
  smtp: SmtpStandIn;
  cards: PaymentStandIn;
}

/** The routes by which a developer or a test works the stand-ins. */
export function devRoutes(services: Services, { clock, smtp, cards }: StandIns): Route[] {
  return [
    route({
      method: 'put',
      path: '/dev/clock',
      access: 'public',
      input: object({ now: field.instant().required() }),
      handler: async (_context, { now }) => {
        clock.set(now);
        await tick(services);
        return { now: clock.now() };
      },
    }),
    // What the SMTP stand-in has received, oldest first, once waiting mail has gone out.
    route({
      method: 'get',
      path: '/dev/mail',
      access: 'public',
      handler: async () => {
        await runMailSteps(services);
        return { items: smtp.received };
      },
    }),
    // Does what the card page's buttons do.
    route({
      method: 'post',
      path: '/dev/payments/:id',
      access: 'public',
      input: outcomeInput,
      handler: ({ id }, { outcome }) => cards.settle(id, outcome),
    }),
  ];
}
