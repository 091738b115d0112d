import { LIMITS, type ReportFilters, reportFilters, type ReportQuery, reportQuery } from '@tierwalk/domain';
import { type ActorScope, type Route, route } from '../../http/route';
import { loadFindingsReport } from './findings';
import { loadIntegrityReport } from './integrity';
import { loadPeopleReport } from './people';
import { loadPlanGrid } from './plan';
import { loadReport } from './report';

interface ReportRoute {
  path: string;
  access: 'member' | 'admin';
  load: (scope: ActorScope, query: ReportQuery) => Promise<unknown>;
  maxDays?: (filters: ReportFilters) => number;
}

function reportRoute({ path, access, load, maxDays }: ReportRoute): Route {
  return route({
    method: 'get',
    path,
    access,
    snapshot: true,
    input: reportFilters,
    handler: (scope, filters) => load(scope, reportQuery(filters, scope.today, maxDays?.(filters))),
  });
}

export const reportRoutes = [
  reportRoute({ path: '/reports', access: 'member', load: loadReport }),
  reportRoute({
    path: '/reports/plan',
    access: 'member',
    load: loadPlanGrid,
    maxDays: ({ layer = 'L1' }) => (layer === 'L1' ? LIMITS.planGridDays : LIMITS.reportDays),
  }),
  reportRoute({ path: '/reports/people', access: 'member', load: loadPeopleReport }),
  reportRoute({ path: '/reports/findings', access: 'member', load: loadFindingsReport }),
  reportRoute({ path: '/reports/integrity', access: 'admin', load: loadIntegrityReport }),
];
