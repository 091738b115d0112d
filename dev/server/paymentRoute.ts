import { type Route, route } from '../../server/src/http/route';
import { outcomeInput, type PaymentStandIn } from './paymentStandIn';

/** Does what the card page's buttons do. */
export function paymentRoute(cards: PaymentStandIn): Route {
  return route({
    method: 'post',
    path: '/dev/payments/:id',
    access: 'public',
    input: outcomeInput,
    handler: ({ id }, { outcome }) => cards.settle(id, outcome),
  });
}
