import { accountRoutes } from './features/accounts/routes';
import { auditRoutes } from './features/audits/routes';
import { billingRoutes } from './features/billing/routes';
import { closureRoutes } from './features/closures/routes';
import { exportRoutes } from './features/exports/routes';
import { findingRoutes } from './features/findings/routes';
import { handoverRoutes } from './features/handovers/routes';
import { healthRoutes } from './features/health/routes';
import { importRoutes } from './features/imports/routes';
import { inviteRoutes } from './features/invites/routes';
import { noticeRoutes } from './features/notices/routes';
import { photoRoutes } from './features/photos/routes';
import { plantRoutes } from './features/plants/routes';
import { questionRoutes } from './features/questions/routes';
import { reportRoutes } from './features/reports/routes';
import { scheduleRoutes } from './features/schedules/routes';
import { syncRoutes } from './features/sync/routes';
import { teamRoutes } from './features/teams/routes';
import { userRoutes } from './features/users/routes';
import type { Route } from './http/route';
import type { Services } from './services';

export function routeTable(services: Services): Route[] {
  return [
    ...healthRoutes,
    ...syncRoutes,
    ...photoRoutes(services),
    ...auditRoutes,
    ...findingRoutes,
    ...accountRoutes(services),
    ...noticeRoutes,
    ...billingRoutes(services),
    ...inviteRoutes,
    ...userRoutes,
    ...teamRoutes,
    ...plantRoutes,
    ...closureRoutes,
    ...handoverRoutes,
    ...questionRoutes,
    ...importRoutes,
    ...scheduleRoutes,
    ...reportRoutes,
    ...exportRoutes(services),
  ];
}
