import type { Money } from '../api/billing';
import { addMonths, daysBetween } from '../time/dates';
import { addTime, DAY, type Instant, later, MINUTE, timeBetween } from '../time/instants';
import type { Zone } from '../time/zone';
import type { Plan, SubscriptionStatus } from '../vocabulary';

export const TRIAL_DAYS = 30;
const GRACE = 7 * DAY;
export const PLAN_MONTHS: Record<Plan, number> = { monthly: 1, yearly: 12 };
/** Admins are warned this many days before a trial or a paid period ends. */
export const WARNING_DAYS = [7, 1] as const;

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

export function hasExpired(dates: SubscriptionDates, now: Instant): boolean {
  return now >= accessEndsAt(dates);
}

export function subscriptionStatus(dates: SubscriptionDates, now: Instant): SubscriptionStatus {
  if (hasExpired(dates, now)) return 'expired';
  if (dates.paymentFailedAt) return 'past_due';
  if (!dates.paidThrough) return 'trial';
  return now < dates.paidThrough ? 'active' : 'past_due';
}

/** The end of the paid period, or of the trial if nothing has been paid. */
export function coveredUntil({ paidThrough, trialEndsAt }: SubscriptionDates): Instant {
  return paidThrough ?? trialEndsAt;
}

/** Part of a day counts as a day, but not one odd minute: a screen's clock may be that far behind. */
export function daysUntil(end: Instant, now: Instant): number {
  return now < end ? Math.max(1, Math.ceil((timeBetween(now, end) - MINUTE) / DAY)) : 0;
}

/** What a payment buys. It starts when the days already covered run out, so paying early loses none. */
export function periodBought(
  dates: SubscriptionDates,
  plan: Plan,
  zone: Zone,
  now: Instant,
): { periodStart: Instant; periodEnd: Instant } {
  const periodStart = later(coveredUntil(dates), now);
  const { date } = zone.wallTimeAt(periodStart);
  const days = daysBetween(date, addMonths(date, PLAN_MONTHS[plan]));
  return { periodStart, periodEnd: addTime(periodStart, days * DAY) };
}

/** When the latest warning fell due, so that each goes once and an outage sends no pile of them. */
export function latestWarningAt(dates: SubscriptionDates, now: Instant): Instant | undefined {
  const end = coveredUntil(dates);
  if (now >= end) return undefined;
  return WARNING_DAYS.map((days) => addTime(end, -days * DAY)).findLast((instant) => instant <= now);
}

export function formatMoney({ amountMinor, currency }: Money): string {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.format(amountMinor / 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2));
}
