import {
  describeDayAndYear,
  formatMoney,
  type Instant,
  type Money,
  type Payment,
  type Plan,
  Refusal,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { findAccount } from '../../db/acrossPlants';
import { onDuplicate } from '../../db/clashes';
import { found } from '../../db/sql';
import { changeSubscription, markPaid } from './ledger';

export interface Invoice extends Money {
  /** Says which plant paid: plants' names are not unique. */
  adminEmail: string;
  number: string;
  plan: Plan;
}

/** Records a paid invoice, once, and gives a sentence that says what it bought. */
export async function recordInvoice(
  db: Knex,
  now: Instant,
  { adminEmail, number, ...bought }: Invoice,
): Promise<string> {
  const admin = await findAccount(db, adminEmail);
  if (!admin?.plantId || admin.role !== 'admin')
    throw new Refusal('not_found', { message: `No plant has an admin with the address ${adminEmail}.` });

  const repeated = new Refusal('id_reused', {
    message: `Invoice ${number} is already recorded. Nothing changed.`,
  });
  return changeSubscription(db, admin.plantId, now, async (scope) => {
    const [payment] = await scope
      .tx<Payment>('payments')
      .insert({ ...bought, method: 'invoice', providerRef: number, at: now })
      .returning('*')
      .catch(onDuplicate(repeated));
    const { date } = scope.zone.wallTimeAt(await markPaid(scope, found(payment)));
    return `Recorded ${formatMoney(bought)}. ${scope.plant.name} is paid through ${describeDayAndYear(date)}.`;
  });
}
