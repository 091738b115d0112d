import type { Notice } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { prepared, recordset } from '../../db/sql';
import { activeAdminIds } from '../users/queries';

export interface NewNotice
  extends Pick<Notice, 'kind' | 'title' | 'body'>, Partial<Pick<Notice, 'findingId' | 'auditId' | 'parts'>> {
  userId: string;
  /** A person gets one notice of a kind for an occasion, however often it is raised. */
  occasion: string;
}

const COLUMNS = 'user_id, kind, occasion, title, body, finding_id, audit_id, parts';
const insertNotices = prepared(
  'insert_notices',
  `insert into notices (${COLUMNS}, at) select ${COLUMNS}, :now from json_populate_recordset(null::notices, :notices)
   on conflict do nothing`,
);

/** Puts notices in people's inboxes, from where they are also mailed. */
export async function notify(
  { tx, now }: Pick<PlantScope, 'tx' | 'now'>,
  notices: readonly NewNotice[],
): Promise<void> {
  if (notices.length > 0) await insertNotices(tx, { now, notices: recordset(notices) });
}

export async function notifyAdmins(
  scope: Pick<PlantScope, 'tx' | 'now'>,
  notice: Omit<NewNotice, 'userId'>,
): Promise<void> {
  const adminIds = await activeAdminIds(scope.tx);
  await notify(
    scope,
    adminIds.map((userId) => ({ ...notice, userId })),
  );
}
