import { type Route, route } from '../../server/src/http/route';
import { runMailSteps } from '../../server/src/jobs/tick';
import type { Services } from '../../server/src/services';
import type { SmtpStandIn } from './smtpStandIn';

/** What the SMTP stand-in has received, oldest first, once waiting mail has gone out. */
export function mailRoute(smtp: SmtpStandIn, services: Services): Route {
  return route({
    method: 'get',
    path: '/dev/mail',
    access: 'public',
    handler: async () => {
      await runMailSteps(services);
      return { items: smtp.received };
    },
  });
}
