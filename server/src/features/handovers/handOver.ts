import {
  type Audit,
  type AuditHandoverInput,
  canHandOver,
  counted,
  describeDay,
  handedOver,
  type Handover,
  type HandoverInput,
  handOverObstacle,
  type HandoverTally,
  lastPlannedDay,
  mayAudit,
  NOT_HANDED,
  Refusal,
  shownAudit,
  type User,
} from '@tierwalk/domain';
import { found } from '../../db/sql';
import type { MemberContext } from '../../http/route';
import { lockAudits, updateAudits } from '../audits/store';
import { type NewNotice, notify } from '../notices/notify';
import { lockLiveAudits } from '../planning/liveAudits';
import { editPlan, lockPlant } from '../planning/replan';
import { requireEligible } from '../schedules/assignees';
import { findPerson } from '../users/queries';
import { HANDOVER_COLUMNS } from './queries';

async function tell(
  context: MemberContext,
  receiver: User,
  notice: Omit<NewNotice, 'userId' | 'kind'>,
): Promise<void> {
  if (receiver.id === context.actor.id) return;
  await notify(context, [{ ...notice, userId: receiver.id, kind: 'assigned' }]);
  context.sendMailSoon();
}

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
  if (audit.assigneeId === receiver.id) return shownAudit(audit);

  const handed = handedOver(audit, { toUserId, handedAt: now, handedBy: context.actor.id });
  await updateAudits(tx, [handed]);
  const [area] = await tx('areas').where({ id: audit.areaId }).pluck('name');
  const end = context.zone.wallTimeAt(audit.windowEnd);
  const due = audit.shiftId ? `${describeDay(end.date)} at ${end.time}` : describeDay(audit.periodEnd);
  await tell(context, receiver, {
    occasion: `${id} ${now}`,
    auditId: id,
    title: 'An audit was handed to you',
    body: `${audit.layer} in ${area}, due by ${due}.`,
  });
  return shownAudit(handed);
}

/** Hands over the unstarted audits whose period touches the dates, planned yet or not, on the receiver's layers. */
export async function handOverDates(context: MemberContext, input: HandoverInput): Promise<HandoverTally> {
  const { tx, actor, now, today } = context;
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
  const reachesPastPlan = input.to > lastPlannedDay(today);
  const layers = [...audits.map(({ layer }) => layer), ...(reachesPastPlan ? giver.layers : [])];
  if (!layers.some((layer) => mayAudit(receiver, layer))) {
    for (const layer of layers) requireEligible(receiver, layer, 'toUserId');
    return { handed: 0, kept: 0 };
  }

  const handover = { ...input, handedBy: actor.id, handedAt: now };
  await tx('handovers').insert(handover);
  await updateAudits(
    tx,
    handed.map((audit) => handedOver(audit, handover)),
  );
  await tell(context, receiver, {
    occasion: `${giver.id} ${input.from} ${now}`,
    title: `${reachesPastPlan ? 'Audits were' : counted(handed.length, 'audit was', 'audits were')} handed to you`,
    body: `You are standing in from ${describeDay(input.from)} to ${describeDay(input.to)}. Home shows each audit on its day.`,
  });
  return { handed: handed.length, kept: audits.length - handed.length };
}

/** Its unstarted audits follow their schedules again. */
export function withdrawHandover(context: MemberContext): Promise<Handover> {
  const { tx, id, now } = context;
  return editPlan(context, async () => {
    const [removed]: Handover[] = await tx('handovers').where({ id }).delete().returning(HANDOVER_COLUMNS);
    const handover = found(removed);
    const handed = (await lockLiveAudits(tx, now)).filter(
      (audit) =>
        audit.handedAt === handover.handedAt &&
        audit.handedFrom === handover.fromUserId &&
        audit.assigneeId === handover.toUserId &&
        audit.status === 'scheduled',
    );
    await updateAudits(
      tx,
      handed.map((audit) => ({ ...audit, ...NOT_HANDED })),
    );
    return handover;
  });
}
