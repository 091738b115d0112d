import {
  fieldRefusal,
  type Finding,
  type MoveInput,
  moveRefusal,
  type ReassignInput,
  reassignRefusal,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { found } from '../../db/sql';
import type { ChangeScope } from '../../http/route';
import { lockLiveAudits } from '../planning/liveAudits';
import { editPlan, lockPlant } from '../planning/replan';
import { findPerson } from '../users/queries';
import { type EventDetails, newEvent, recordEvents } from './events';

type Locked = Pick<Finding, 'id' | 'areaId' | 'status' | 'ownerId' | 'dueDate' | 'containedAt'>;

async function lockFinding(tx: Knex, id: string): Promise<Locked> {
  return found(await tx<Locked>('findings').where({ id }).forNoKeyUpdate().first());
}

function logEvent(scope: ChangeScope, finding: Locked, event: EventDetails): Promise<void> {
  return recordEvents(scope, [newEvent(scope, finding, event)]);
}

async function isActive(tx: Knex, id: string): Promise<boolean> {
  return Boolean(await tx('users').where({ id, active: true }).first('id'));
}

async function changeOwner(scope: ChangeScope, finding: Locked, ownerId: string): Promise<void> {
  await scope.tx('findings').where('id', finding.id).update({ ownerId });
  await logEvent(scope, finding, { kind: 'owner', oldValue: finding.ownerId, newValue: ownerId });
  scope.sendMailSoon();
}

export async function reassignFinding(scope: ChangeScope, id: string, input: ReassignInput): Promise<void> {
  const { tx, actor } = scope;
  // The new owner cannot be deactivated while this lock is held.
  await lockPlant(tx);
  const finding = await lockFinding(tx, id);
  const refusal = reassignRefusal(actor, finding);
  if (refusal) throw refusal;

  const { ownerId = finding.ownerId, dueDate = finding.dueDate } = input;
  // The date goes first, so that the new owner's notice names it.
  if (dueDate !== finding.dueDate) {
    await tx('findings').where({ id }).update({ dueDate });
    await logEvent(scope, finding, { kind: 'due_date', oldValue: finding.dueDate, newValue: dueDate });
  }
  if (ownerId === finding.ownerId) return;
  const owner = await findPerson(tx, 'ownerId', ownerId);
  if (!owner.active)
    throw fieldRefusal('invalid', 'ownerId', 'This person has been deactivated. Choose someone else.');
  await changeOwner(scope, finding, ownerId);
}

function columnsAfter({ now, today }: ChangeScope, finding: Locked, move: MoveInput): object {
  if (move.to === 'contained') return { containedAt: finding.containedAt ?? now };
  const closing = move.to === 'closed' ? move : undefined;
  return {
    closedAt: closing ? now : null,
    closedOn: closing ? today : null,
    cause: closing?.cause ?? null,
    afterPhotoId: closing?.afterPhotoId ?? null,
    recheckCount: closing?.recheckCount || null,
    recheckPending: Boolean(closing?.recheckCount),
  };
}

/** Closed findings stay with people who leave, so a reopened one may need an owner: its area's, else the admin. */
async function replaceLeaver(scope: ChangeScope, finding: Locked): Promise<void> {
  const { tx, actor } = scope;
  if (await isActive(tx, finding.ownerId)) return;
  const { ownerUserId } = await tx('areas').where('id', finding.areaId).first('ownerUserId');
  await changeOwner(scope, finding, (await isActive(tx, ownerUserId)) ? ownerUserId : actor.id);
}

async function applyMove(scope: ChangeScope, id: string, move: MoveInput): Promise<void> {
  const finding = await lockFinding(scope.tx, id);
  const refusal = moveRefusal(scope.actor, finding, move);
  if (refusal) throw refusal;

  const { to, note } = move;
  await scope
    .tx('findings')
    .where({ id })
    .update({ status: to, ...columnsAfter(scope, finding, move) });
  await logEvent(scope, finding, { kind: 'moved', to, note: note ?? '' });
  if (to === 'open') await replaceLeaver(scope, { ...finding, status: to });
}

export function moveFinding(scope: ChangeScope, id: string, move: MoveInput): Promise<void> {
  const changesRechecks = move.to === 'open' || (move.to === 'closed' && Boolean(move.recheckCount));
  if (!changesRechecks) return applyMove(scope, id, move);
  return editPlan(scope, async () => {
    // Sync locks audits and then findings, so the audits that the redraw needs are locked before the finding.
    await lockLiveAudits(scope.tx, scope.now);
    await applyMove(scope, id, move);
  });
}
