import type { Report, ReportQuery } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { loadCompletion } from './completion';
import { loadGaps } from './gaps';
import { loadRecurring } from './recurring';

export async function loadReport(scope: PlantScope, query: ReportQuery): Promise<Report> {
  return {
    ...query,
    completion: await loadCompletion(scope, query),
    gaps: await loadGaps(scope, query),
    recurring: await loadRecurring(scope, query),
  };
}
