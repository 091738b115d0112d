import {
  accessEndsAt,
  type Billing,
  checkoutInput,
  daysUntil,
  pageQuery,
  subscriptionStatus,
} from '@tierwalk/domain';
import { NEWEST_FIRST, pageOf } from '../../db/paging';
import type { PlantScope } from '../../db/plantTransaction';
import { found } from '../../db/sql';
import { type Route, route } from '../../http/route';
import type { Services } from '../../services';
import { startCheckout } from './checkout';
import { settle } from './settle';

function describeBilling({ plant, now }: PlantScope, { prices, payments }: Services): Billing {
  const { plan, trialEndsAt, paidThrough, paymentFailedAt } = plant;
  const status = subscriptionStatus(plant, now);
  return {
    status,
    plan,
    trialDaysLeft: daysUntil(trialEndsAt, now),
    trialEndsAt,
    paidThrough,
    paymentFailedAt,
    graceEndsAt: status === 'past_due' ? accessEndsAt(plant) : null,
    prices: prices ?? null,
    takesCards: payments !== undefined,
  };
}

const PAYMENT_COLUMNS = `id, plant_id, position, plan, amount_minor, currency, method, provider_ref, status, at,
  period_start, period_end`;

export function billingRoutes(services: Services): Route[] {
  return [
    route({
      method: 'get',
      path: '/billing',
      access: 'member',
      handler: async (scope) => describeBilling(scope, services),
    }),
    route({
      method: 'get',
      path: '/billing/payments',
      access: 'admin',
      input: pageQuery,
      handler: ({ tx }, query) => pageOf(tx('payments').select(tx.raw(PAYMENT_COLUMNS)), NEWEST_FIRST, query),
    }),
    // For admins, but outside the plant's transaction: a slow gateway must hold no connection and no lock.
    route({
      method: 'post',
      path: '/billing/checkout',
      access: 'account',
      input: checkoutInput,
      handler: (context, input) => startCheckout(services, context, input),
    }),
    route({
      method: 'post',
      path: '/billing/webhook',
      access: 'public',
      handler: async ({ rawBody, headers, sendMailSoon }) => {
        await settle(services, found(services.payments).readWebhook(rawBody, headers));
        sendMailSoon();
      },
    }),
  ];
}
