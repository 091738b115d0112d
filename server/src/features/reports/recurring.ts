import { addDays, RECURRING, type RecurringIssue, type ReportQuery } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { sql } from '../../db/sql';
import { FAIL_STANDS } from '../findings/filters';
import { LATEST_VERSIONS } from '../questions/queries';
import { bindingsOf } from './conditions';

const RECURRING_ISSUES = `
  with fails as (
    select f.question_id, f.area_id, f.opened_on, f.opened_at, f.closed_at,
      lag(f.opened_on, ${RECURRING.fails - 1}) over (partition by f.question_id order by f.opened_on) as run_start
    from findings f where f.opened_on between :lookBack and :to and f.layer = any(:layers) and ${FAIL_STANDS}),
  dated as (
    select *, min(least(run_start, :from))
      filter (where opened_on >= :from and opened_on - run_start < ${RECURRING.days})
      over (partition by question_id) as since
    from fails),
  by_area as (
    select question_id, since, area_id, count(*) as fails, max(opened_at) > min(closed_at) as failed_again
    from dated where opened_on >= since group by 1, 2, 3),
  issues as (
    select question_id, since, sum(fails) as fail_count, max(fails) as most_in_one_area,
      bool_or(failed_again is true) as failed_after_closure,
      json_agg(json_build_object('areaId', area_id, 'areaName', name, 'failCount', fails)
        order by fails desc, position) as areas
    from by_area join areas on areas.id = area_id group by 1, 2)
  select i.question_id, i.since, i.fail_count, i.failed_after_closure, i.areas,
    (select v.text from ${LATEST_VERSIONS} where q.id = i.question_id) as question_text,
    (select count(*) from answers where question_id = i.question_id and layer = any(:layers)
      and answered_on between i.since and :to and is_current and result <> 'na') as asked_count
  from issues i order by i.most_in_one_area desc, i.fail_count desc, question_text`;

/** Questions whose third fail within 30 dates lies in the range, ranked by repeats within one area. */
export function loadRecurring({ tx }: PlantScope, query: ReportQuery): Promise<RecurringIssue[]> {
  return sql(tx, RECURRING_ISSUES, {
    ...bindingsOf(query),
    lookBack: addDays(query.from, 1 - RECURRING.days),
  });
}
