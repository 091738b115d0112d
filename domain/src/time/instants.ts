/** ISO 8601 in UTC with milliseconds. Always this one spelling, so instants compare as strings. */
export type Instant = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const SPELLING = /^[\d-]{10}T[\d:]{8}\.\d{3}Z$/;

export function toInstant(time: string | number): Instant {
  return typeof time === 'string' && SPELLING.test(time) ? time : new Date(time).toISOString();
}

export function addTime(instant: Instant, milliseconds: number): Instant {
  return toInstant(Date.parse(instant) + milliseconds);
}

export function timeBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

/** For instants and for dates. */
export function earlier(a: string, b: string): string {
  return a < b ? a : b;
}

/** For instants and for dates. */
export function later(a: string, b: string): string {
  return a > b ? a : b;
}
