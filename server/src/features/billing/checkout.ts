import { randomUUID } from 'node:crypto';
import { type Checkout, type CheckoutInput, Refusal } from '@tierwalk/domain';
import { inPlant } from '../../db/plantTransaction';
import type { AccountContext } from '../../http/route';
import type { Services } from '../../services';

/** The payment is stored after the gateway has answered. Until then nobody has the card page, so nobody can pay. */
export async function startCheckout(
  { payments, prices, appUrl, log }: Services,
  { db, actor, plant, now }: AccountContext,
  { plan }: CheckoutInput,
): Promise<Checkout> {
  if (!plant) throw new Refusal('no_plant');
  if (actor.role !== 'admin') throw new Refusal('admin_only');
  if (!payments || !prices) throw new Refusal('cards_not_set_up');

  const paymentId = randomUUID();
  const description = `Tierwalk, ${plan} plan for ${plant.name}`;
  const { providerRef, url } = await payments
    .startCheckout({ ...prices[plan], paymentId, description, returnUrl: `${appUrl}/subscription` })
    .catch((err: unknown) => {
      log.warn({ err }, 'checkout not started');
      throw new Refusal('gateway_down');
    });
  await inPlant(db, plant, now, ({ tx }) =>
    tx('payments').insert({
      ...prices[plan],
      id: paymentId,
      plan,
      method: 'card',
      providerRef,
      at: now,
      lookUpAt: now,
    }),
  );
  return { paymentId, url };
}
