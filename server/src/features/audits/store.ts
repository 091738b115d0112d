import { type IssuedAudit, unique } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { lookUp, prepared, recordset } from '../../db/sql';

const FIXED = ['id', 'schedule_id', 'layer', 'area_id', 'shift_id', 'period_start', 'period_end'];
const CHANGING =
  `assignee_id period_key window_start window_end status draw_id started_at started_by completed_at
  completed_by synced_late cancelled_at excused_at excused_by excuse_reason handed_at handed_by handed_from`.split(
    /\s+/,
  );
const INTERNAL = ['question_count', 'earlier_issues'];

/** SQL for the API's Audit, from `audits a`. */
export const AUDIT_COLUMNS = [...FIXED, ...CHANGING].map((column) => `a.${column}`).join();
export const ISSUED_AUDIT_COLUMNS = [AUDIT_COLUMNS, ...INTERNAL.map((column) => `a.${column}`)].join();

const lock = prepared<IssuedAudit>(
  'lock_audits',
  `select ${ISSUED_AUDIT_COLUMNS} from ${lookUp('audits', 'id', ':ids', 'for no key update')} a`,
);

/** Whoever writes audits locks them first, in id order, so that no two writers deadlock. */
export function lockAudits(tx: Knex, ids: readonly string[]): Promise<IssuedAudit[]> {
  return lock(tx, { ids: unique(ids).sort() });
}

const STORED = [...FIXED, ...CHANGING, ...INTERNAL].join();

// Every row exists. Unlike a join, a conflict is always found by the primary key.
/** SQL that writes back `:audits`. Those in `:answeredIds` have new answers. */
export const UPDATE_AUDITS = `
  insert into audits as a (${STORED}) select ${STORED} from json_populate_recordset(null::audits, :audits)
  on conflict (id, plant_id) do update
    set ${[...CHANGING, ...INTERNAL].map((column) => `${column} = excluded.${column}`).join()},
      recency_pending = a.recency_pending or a.id = any(:answeredIds)`;

const update = prepared('update_audits', UPDATE_AUDITS);

/** Writes back audits that this transaction has locked. */
export async function updateAudits(tx: Knex, audits: readonly IssuedAudit[]): Promise<void> {
  if (audits.length > 0) await update(tx, { audits: recordset(audits), answeredIds: [] });
}
