import { addTime, DAY, type Instant, type IssuedAudit } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { sql } from '../../db/sql';
import { ISSUED_AUDIT_COLUMNS } from '../audits/store';

export interface LiveAudit extends IssuedAudit {
  /** A digest of what its draw was made from. When that changes, an unstarted audit is drawn again. */
  drawBasis: string | null;
}

export const LIVE_AUDIT_COLUMNS = `${ISSUED_AUDIT_COLUMNS}, a.draw_basis`;

/** A change of shift or zone can reopen the period of an audit that ended up to this long ago. */
const LOOK_BACK = 3 * DAY;

/** Locks every audit that planning may write. Sync locks in the same order, so the two cannot deadlock. */
export function lockLiveAudits(tx: Knex, since: Instant): Promise<LiveAudit[]> {
  return sql(
    tx,
    `select ${LIVE_AUDIT_COLUMNS} from audits a
     where a.window_end > :from or a.recency_pending order by a.id for no key update`,
    { from: addTime(since, -LOOK_BACK) },
  );
}
