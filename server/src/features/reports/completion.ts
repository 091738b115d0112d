import type { ReportQuery, WeekCounts } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { sql } from '../../db/sql';
import { AUDIT_COUNTS, AUDIT_IN_REPORT, bindingsOf } from './conditions';

/** An audit counts in the last week of its period that lies in the range. */
export function loadCompletion({ tx }: PlantScope, query: ReportQuery): Promise<WeekCounts[]> {
  return sql(
    tx,
    `select layer, to_char(least(period_end, :to)::timestamp, 'IYYY-"W"IW') as week,
       sum(done) as done, sum(missed) as missed, sum(excused) as excused, sum(synced_late) as synced_late
     from (select a.period_end, a.layer, ${AUDIT_COUNTS} from audits a where ${AUDIT_IN_REPORT} group by 1, 2) days
     where done + missed + excused > 0
     group by 1, 2 order by 1, 2`,
    bindingsOf(query),
  );
}
