import { fieldRefusal, type Finding, handedOver, mayAudit, type User } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { sql } from '../../db/sql';
import type { ActorScope } from '../../http/route';
import { updateAudits } from '../audits/store';
import { newEvent, recordEvents } from '../findings/events';
import { lockLiveAudits } from '../planning/liveAudits';
import { findPerson } from './queries';

async function requireSuccessor(tx: Knex, successorId: string, leaverId: string): Promise<User> {
  const successor = await findPerson(tx, 'successorId', successorId);
  if (!successor.active || successorId === leaverId)
    throw fieldRefusal('invalid', 'successorId', 'Choose someone else who is active');
  return successor;
}

/** Planning gives out again the audits that follow a rotation. Those handed to the leaver follow none. */
async function passOnHandedAudits(
  scope: ActorScope,
  leaverId: string,
  successor: User | null,
): Promise<void> {
  const { tx, actor, now } = scope;
  // Locked even with no successor, because sync takes audits before findings and so must this.
  const audits = await lockLiveAudits(tx, now);
  if (!successor) return;
  const handover = { toUserId: successor.id, handedAt: now, handedBy: actor.id };
  const handed = audits
    .filter(
      ({ assigneeId, handedAt, status }) => assigneeId === leaverId && handedAt && status === 'scheduled',
    )
    .filter(({ layer }) => mayAudit(successor, layer))
    .map((audit) => handedOver(audit, handover));
  await updateAudits(tx, handed);
}

/** The successor takes the leaver's turn wherever they hold the layer and have no turn yet. */
async function passOnTurns(tx: Knex, leaverId: string, successor: User | null): Promise<void> {
  if (successor) {
    await sql(
      tx,
      `update schedule_assignees turn set user_id = :successorId
       where user_id = :leaverId and schedule_id in (select id from schedules where layer = any(:layers))
         and not exists (
           select from schedule_assignees where user_id = :successorId
             and schedule_id = turn.schedule_id and shift_id is not distinct from turn.shift_id)`,
      { leaverId, successorId: successor.id, layers: successor.layers },
    );
  }
  await tx('schedule_assignees').where({ userId: leaverId }).delete();
}

async function passOnFindings(scope: ActorScope, leaverId: string, successor: User | null): Promise<void> {
  const findings = await sql<Pick<Finding, 'id' | 'status' | 'ownerId'>>(
    scope.tx,
    `update findings set owner_id = coalesce(:successorId, (select owner_user_id from areas where id = area_id))
     where owner_id = :leaverId and status <> 'closed' returning id, status, owner_id`,
    { leaverId, successorId: successor?.id ?? null },
  );
  await recordEvents(
    scope,
    findings.map((finding) =>
      newEvent(scope, finding, {
        kind: 'owner',
        oldValue: leaverId,
        newValue: finding.ownerId,
        note: 'Handed over when its owner was deactivated',
      }),
    ),
  );
}

/**
 * Hands on someone's areas, unclosed findings and unstarted audits. Call it inside `editPlan`. With no successor,
 * areas go to the admin, findings to their area's owner and audits to the rest of each rotation.
 */
export async function passOnWork(
  scope: ActorScope,
  leaverId: string,
  { successorId, adminId }: { successorId?: string | null; adminId: string },
): Promise<void> {
  const { tx } = scope;
  const successor = successorId ? await requireSuccessor(tx, successorId, leaverId) : null;
  await passOnHandedAudits(scope, leaverId, successor);
  await passOnTurns(tx, leaverId, successor);
  await tx('areas')
    .where({ ownerUserId: leaverId })
    .update({ ownerUserId: successor?.id ?? adminId });
  await passOnFindings(scope, leaverId, successor);
}
