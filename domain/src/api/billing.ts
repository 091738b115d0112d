import * as yup from 'yup';
import type { Instant } from '../time/instants';
import { type Plan, PLANS, type SubscriptionStatus } from '../vocabulary';
import { field } from './fields';

export interface Money {
  /** In the currency's smallest unit, such as cents. */
  amountMinor: number;
  currency: string;
}

export type Prices = Record<Plan, Money>;

export interface Billing {
  status: SubscriptionStatus;
  plan: Plan | null;
  trialDaysLeft: number;
  trialEndsAt: Instant;
  paidThrough: Instant | null;
  paymentFailedAt: Instant | null;
  /** While past due: when the plant turns read-only. */
  graceEndsAt: Instant | null;
  prices: Prices | null;
  takesCards: boolean;
}

export const PAYMENT_STATUSES = ['pending', 'paid', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export interface Payment extends Money {
  id: string;
  plantId: string;
  plan: Plan;
  method: 'card' | 'invoice';
  /** The gateway's reference, or the invoice's number. */
  providerRef: string;
  status: PaymentStatus;
  at: Instant;
  /** The period that it bought, once it is paid. */
  periodStart: Instant | null;
  periodEnd: Instant | null;
}

export const checkoutInput = yup.object({ plan: field.choice(PLANS).required('Choose monthly or yearly') });
export type CheckoutInput = yup.InferType<typeof checkoutInput>;

export interface Checkout {
  paymentId: string;
  /** The gateway's card page. */
  url: string;
}
