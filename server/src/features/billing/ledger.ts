import { hasExpired, type Instant, type Payment, periodBought } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { findPlant } from '../../db/acrossPlants';
import { inPlant, type PlantScope } from '../../db/plantTransaction';
import { found, sql } from '../../db/sql';
import { catchUp, lockPlant } from '../planning/replan';
import { announceFailed, announcePaid } from './notices';

/** Changes a plant's subscription, in turn with any other change to it. */
export async function changeSubscription<T>(
  db: Knex,
  plantId: string,
  now: Instant,
  change: (scope: PlantScope) => Promise<T>,
): Promise<T> {
  const plant = found(await findPlant(db, plantId));
  // Audits that ended while it was expired are cancelled first. With its access back, they would count as missed.
  await catchUp(db, plant, now);
  return inPlant(db, plant, now, async (scope) => change({ ...scope, plant: await lockPlant(scope.tx) }));
}

/** Gives the instant that the plant is now paid through. */
export async function markPaid(scope: PlantScope, payment: Payment): Promise<Instant> {
  const { tx, plant, zone, now } = scope;
  const { id, plan } = payment;
  const period = periodBought(plant, plan, zone, now);
  await tx('payments')
    .where({ id })
    .update({ ...period, status: 'paid', paidAt: now, lookUpAt: null });
  await tx('plants').update({ plan, paidThrough: period.periodEnd, paymentFailedAt: null });
  await announcePaid(scope, payment, period.periodEnd);
  return period.periodEnd;
}

/** Whether the plant has paid in another way since this checkout began. */
async function isMadeGood(tx: Knex, id: string): Promise<boolean> {
  const since = await sql(
    tx,
    `select 1 from payments failed, payments paid
     where failed.id = :id and paid.status = 'paid' and (paid.position > failed.position or paid.paid_at > failed.at)`,
    { id },
  );
  return since.length > 0;
}

/** Only the first failure starts the grace period, and none revives an expired plant. */
export async function markFailed(scope: PlantScope, payment: Payment): Promise<void> {
  const { tx, plant, now } = scope;
  await tx('payments').where({ id: payment.id }).update({ status: 'failed' });
  if (plant.paymentFailedAt || hasExpired(plant, now) || (await isMadeGood(tx, payment.id))) return;
  await tx('plants').update({ paymentFailedAt: now });
  await announceFailed({ ...scope, plant: { ...plant, paymentFailedAt: now } }, payment);
}
