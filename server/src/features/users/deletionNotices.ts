import {
  DELETION_DAYS,
  deletionDeadline,
  deletionReminder,
  describeDayAndYear,
  type Instant,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { PlantScope } from '../../db/plantTransaction';
import { type NewNotice, notifyAdmins } from '../notices/notify';

interface DeletionRequest {
  id: string;
  deletionRequestedAt: Instant;
}

function titleAt(daysLeft: number): string {
  if (daysLeft === DELETION_DAYS) return 'Someone asked for their data to be deleted';
  return daysLeft < 0 ? 'A data deletion request is overdue' : 'A data deletion request is due soon';
}

// It names nobody, since it is stored and mailed.
function noticeOf({ zone, today }: PlantScope, request: DeletionRequest): Omit<NewNotice, 'userId'> {
  const deadline = deletionDeadline(zone.wallTimeAt(request.deletionRequestedAt).date);
  const reminder = deletionReminder(deadline, today);
  return {
    kind: 'deletion',
    occasion: `${request.id} ${reminder}`,
    title: titleAt(reminder),
    body: `The deadline is ${describeDayAndYear(deadline)}. Confirm the deletion in People & teams.`,
  };
}

/** Tells admins of each open deletion request, and again as its deadline nears. It can be repeated at will. */
export async function announceDeletions(scope: PlantScope): Promise<void> {
  const requests: DeletionRequest[] = await scope
    .tx('users')
    .select('id', 'deletionRequestedAt')
    .whereNotNull('deletionRequestedAt')
    .whereNull('erasedAt');
  for (const request of requests) await notifyAdmins(scope, noticeOf(scope, request));
}

export async function withdrawDeletionNotices(tx: Knex, userId: string): Promise<void> {
  await tx('notices')
    .whereIn('userId', tx('users').select('id'))
    .where({ kind: 'deletion' })
    .whereLike('occasion', `${userId} %`)
    .delete();
}
