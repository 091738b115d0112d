import type { IncomingHttpHeaders } from 'node:http';
import type { Money, PaymentStatus } from '@tierwalk/domain';

export interface CheckoutRequest extends Money {
  paymentId: string;
  description: string;
  /** Where the card page leads when it is done. */
  returnUrl: string;
}

/** What the gateway says of a checkout. */
export interface PaymentReport extends Money {
  paymentId: string;
  status: PaymentStatus;
}

/** Takes cards on a page of its own, so that no card number reaches this server. */
export interface PaymentGateway {
  startCheckout(request: CheckoutRequest): Promise<{ providerRef: string; url: string }>;
  /** Null if the gateway does not know the payment. */
  lookUp(paymentId: string): Promise<PaymentReport | null>;
  /** Throws a refusal unless the gateway sent it. */
  readWebhook(body: Buffer, headers: IncomingHttpHeaders): PaymentReport;
}
