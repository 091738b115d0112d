import type { AuditStatus } from '../vocabulary';
import { type Instant, MINUTE, timeBetween } from './instants';

/** Half-open: the start is inside, the end is not. */
export interface AuditWindow {
  windowStart: Instant;
  windowEnd: Instant;
}

/** How far a device's clock may be off before its stamp is not believed. */
const CLOCK_TOLERANCE = 5 * MINUTE;

export function isInside(window: AuditWindow, instant: Instant): boolean {
  return window.windowStart <= instant && instant < window.windowEnd;
}

export function isTooEarly(window: AuditWindow, instant: Instant): boolean {
  return instant < window.windowStart && timeBetween(instant, window.windowStart) > CLOCK_TOLERANCE;
}

export function isUnfinished(status: AuditStatus): boolean {
  return status === 'scheduled' || status === 'in_progress';
}

export function statusAt(audit: AuditWindow & { status: AuditStatus }, now: Instant): AuditStatus {
  return isUnfinished(audit.status) && now >= audit.windowEnd ? 'missed' : audit.status;
}

/** The time at which a device's stamp counts, and the window that it then lies in, if any. */
export function placeStamp(
  stamp: Instant,
  receivedAt: Instant,
  windows: readonly AuditWindow[],
): { at: Instant; window: AuditWindow | undefined } {
  const at = stamp > receivedAt && timeBetween(receivedAt, stamp) > CLOCK_TOLERANCE ? receivedAt : stamp;
  const around = windows.find((window) => isInside(window, at));
  if (around) return { at, window: around };
  const opening = windows.find((window) => at < window.windowStart && !isTooEarly(window, at));
  return { at: opening?.windowStart ?? at, window: opening };
}
