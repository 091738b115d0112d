import { type Payment, Refusal } from '@tierwalk/domain';
import { claimLookUps, findCardPayment } from '../../db/acrossPlants';
import { found } from '../../db/sql';
import type { Services } from '../../services';
import { changeSubscription, markFailed, markPaid } from './ledger';
import type { PaymentReport } from './paymentGateway';

/** They are asked for side by side, so a gateway that hangs delays a tick by one time-out. */
const LOOK_UPS_PER_TICK = 25;

/** Takes the gateway's word on a payment. Reports may come twice, late or out of order: paid is final. */
export async function settle({ db, clock, log }: Services, report: PaymentReport): Promise<void> {
  const { id, plantId, amountMinor, currency } = found(await findCardPayment(db, report.paymentId));
  if (report.amountMinor !== amountMinor || report.currency.toUpperCase() !== currency) {
    log.warn({ report }, 'the gateway reported another amount than the payment’s');
    throw new Refusal('payment_mismatch');
  }
  if (report.status === 'pending') return;
  await changeSubscription(db, plantId, clock.now(), async (scope) => {
    const payment = found(await scope.tx<Payment>('payments').where({ id }).first());
    if (payment.status === 'paid' || payment.status === report.status) return;
    await (report.status === 'paid' ? markPaid(scope, payment) : markFailed(scope, payment));
  });
}

/** Asks the gateway about unpaid checkouts, in case a webhook was lost. */
export async function lookUpPayments(services: Services): Promise<void> {
  const { db, clock, log, payments } = services;
  if (!payments) return;
  const due = await claimLookUps(db, clock.now(), LOOK_UPS_PER_TICK);
  await Promise.all(
    due.map(async ({ id }) => {
      try {
        const report = await payments.lookUp(id);
        if (report) await settle(services, report);
      } catch (err) {
        log.warn({ err, paymentId: id }, 'payment not looked up');
      }
    }),
  );
}
