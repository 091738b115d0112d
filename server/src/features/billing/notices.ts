import {
  accessEndsAt,
  counted,
  coveredUntil,
  daysUntil,
  describeDayAndYear,
  formatMoney,
  type Instant,
  latestWarningAt,
  type Payment,
} from '@tierwalk/domain';
import type { PlantScope, TickScope } from '../../db/plantTransaction';
import { notifyAdmins } from '../notices/notify';

function inWords({ zone }: PlantScope, instant: Instant): string {
  const { date, time } = zone.wallTimeAt(instant);
  return `${describeDayAndYear(date)} at ${time}`;
}

function payBy(scope: PlantScope): string {
  return `Unless it is paid for by ${inWords(scope, accessEndsAt(scope.plant))}, the plant turns read-only and no new audit can start.`;
}

/** Warns admins 7 days and 1 day before the trial or the paid period ends. */
export async function warnOfEnd(scope: TickScope): Promise<void> {
  const { tx, plant, now } = scope;
  const { paidThrough, endWarnedAt } = plant;
  const dueAt = latestWarningAt(plant, now);
  if (!dueAt || (endWarnedAt && endWarnedAt >= dueAt)) return;
  const isStillUnpaid = await tx('plants').where({ paidThrough }).update({ endWarnedAt: now });
  if (!isStillUnpaid) return;
  await notifyAdmins(scope, {
    kind: 'subscription',
    occasion: dueAt,
    title: `Your ${paidThrough ? 'subscription' : 'trial'} ends in ${counted(daysUntil(coveredUntil(plant), now), 'day')}`,
    body: `${payBy(scope)} Paying early keeps the days that are left.`,
  });
}

export function announcePaid(scope: PlantScope, payment: Payment, paidThrough: Instant): Promise<void> {
  return notifyAdmins(scope, {
    kind: 'subscription',
    occasion: `${payment.id} paid`,
    title: `Payment of ${formatMoney(payment)} received`,
    body: `The plant is paid through ${inWords(scope, paidThrough)}.`,
  });
}

export function announceFailed(scope: PlantScope, payment: Payment): Promise<void> {
  return notifyAdmins(scope, {
    kind: 'subscription',
    occasion: `${payment.id} failed`,
    title: `A card payment of ${formatMoney(payment)} failed`,
    body: payBy(scope),
  });
}
