import {
  type Audit,
  type AuditHandoverInput,
  canHandOver,
  counted,
  dayInWords,
  type Handover,
  type HandoverInput,
  handOverObstacle,
  type IssuedAudit,
  mayAudit,
  Refusal,
  reissue,
  type User,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { found } from '../../db/sql';
import type { MemberContext } from '../../http/route';
import { lockAudits, updateAudits } from '../audits/store';
import { type NewNotice, notify } from '../notices/notify';
import { lockPlant } from '../planning/replan';
import { findPeople, requireEligible } from '../schedules/assignees';

async function findPerson(tx: Knex, field: string, id: string): Promise<User> {
  return found((await findPeople(tx, field, [id]))[0]);
}

/** The `handed` fields tell planning to leave the assignee alone, and tell the record what happened. */
function handedTo({ actor, now }: MemberContext, receiver: User, audit: IssuedAudit): IssuedAudit {
  return reissue(audit, {
    assigneeId: receiver.id,
    handedAt: now,
    handedBy: actor.id,
    handedFrom: audit.assigneeId,
  });
}

async function tell(
  context: MemberContext,
  receiver: User,
  notice: Omit<NewNotice, 'userId' | 'kind'>,
): Promise<void> {
  if (receiver.id === context.actor.id) return;
  await notify(context, [{ ...notice, userId: receiver.id, kind: 'assigned' }]);
  context.sendMailSoon();
}

const published = ({ questionCount, earlierIssues, ...audit }: IssuedAudit): Audit => audit;

export async function handOverAudit(
  context: MemberContext,
  { toUserId }: AuditHandoverInput,
): Promise<Audit> {
  const { tx, id, now } = context;
  // The receiver cannot lose the layer, or be deactivated, while this lock is held.
  await lockPlant(tx);
  const audit = found((await lockAudits(tx, [id]))[0]);
  const receiver = await findPerson(tx, 'toUserId', toUserId);
  const obstacle = handOverObstacle(audit, now);
  if (obstacle) throw new Refusal(obstacle);
  requireEligible(receiver, audit.layer, 'toUserId');
  if (audit.assigneeId === receiver.id) return published(audit);

  const handed = handedTo(context, receiver, audit);
  await updateAudits(tx, [handed]);
  const [area] = await tx('areas').where({ id: audit.areaId }).pluck('name');
  const end = context.zone.wallTimeAt(audit.windowEnd);
  const due = audit.shiftId ? `${dayInWords(end.date)} at ${end.time}` : dayInWords(audit.periodEnd);
  await tell(context, receiver, {
    occasion: `${id} ${now}`,
    auditId: id,
    title: 'An audit was handed to you',
    body: `${audit.layer} in ${area}, due by ${due}.`,
  });
  return published(handed);
}

/** Hands over the unstarted audits whose period touches the dates, on the layers that the receiver holds. */
export async function handOverDates(context: MemberContext, input: HandoverInput): Promise<Handover> {
  const { tx, now } = context;
  await lockPlant(tx);
  const giver = await findPerson(tx, 'fromUserId', input.fromUserId);
  const receiver = await findPerson(tx, 'toUserId', input.toUserId);
  const ids: string[] = await tx('audits')
    .where({ assigneeId: giver.id })
    .where('windowEnd', '>', now)
    .where('periodStart', '<=', input.to)
    .where('periodEnd', '>=', input.from)
    .pluck('id');
  const audits = (await lockAudits(tx, ids)).filter((audit) => canHandOver(audit, now));
  const handed = audits.filter(({ layer }) => mayAudit(receiver, layer));
  if (handed.length === 0) {
    for (const { layer } of audits) requireEligible(receiver, layer, 'toUserId');
    return { handed: 0, kept: 0 };
  }

  await updateAudits(
    tx,
    handed.map((audit) => handedTo(context, receiver, audit)),
  );
  await tell(context, receiver, {
    occasion: `${giver.id} ${input.from} ${now}`,
    title: `${counted(handed.length, 'audit was', 'audits were')} handed to you`,
    body: `You are standing in from ${dayInWords(input.from)} to ${dayInWords(input.to)}. Home shows each audit on its day.`,
  });
  return { handed: handed.length, kept: audits.length - handed.length };
}
