import type { User } from '../api/accounts';
import { addDays, daysBetween, type PlantDate } from '../time/dates';

export const DELETION_DAYS = 30;
/** Admins hear of a request when this many days are left. The last is the day after the deadline. */
const REMINDED_AT = [DELETION_DAYS, 7, 1, -1];

export function deletionDeadline(requestedOn: PlantDate): PlantDate {
  return addDays(requestedOn, DELETION_DAYS);
}

/** Names the latest reminder that has fallen due, so that each goes once and an outage sends no pile of them. */
export function deletionReminder(deadline: PlantDate, today: PlantDate): number {
  return REMINDED_AT.findLast((days) => daysBetween(today, deadline) <= days) ?? DELETION_DAYS;
}

export function awaitsErasure(user: Pick<User, 'deletionRequestedAt' | 'erasedAt'>): boolean {
  return user.deletionRequestedAt !== null && user.erasedAt === null;
}

/** Someone who was deactivated cannot sign in to ask, so an admin may erase them without a request. */
export function mayBeErased(user: Pick<User, 'active' | 'deletionRequestedAt'>): boolean {
  return !user.active || user.deletionRequestedAt !== null;
}
