import { addTime, DAY, type Instant, later } from '../time/instants';
import type { SubscriptionStatus } from '../vocabulary';

export const TRIAL_DAYS = 30;
const GRACE = 7 * DAY;

export interface SubscriptionDates {
  trialEndsAt: Instant;
  paidThrough: Instant | null;
  /** The first failure since the last payment. A failure after access has ended is not recorded here. */
  paymentFailedAt: Instant | null;
}

export function accessEndsAt({ trialEndsAt, paidThrough, paymentFailedAt }: SubscriptionDates): Instant {
  const end = paidThrough ? addTime(paidThrough, GRACE) : trialEndsAt;
  return paymentFailedAt ? later(end, addTime(paymentFailedAt, GRACE)) : end;
}

export function subscriptionStatus(dates: SubscriptionDates, now: Instant): SubscriptionStatus {
  if (now >= accessEndsAt(dates)) return 'expired';
  if (dates.paymentFailedAt) return 'past_due';
  if (!dates.paidThrough) return 'trial';
  return now < dates.paidThrough ? 'active' : 'past_due';
}
