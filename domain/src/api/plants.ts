import * as yup from 'yup';
import { LIMITS } from '../limits';
import { WEEKDAYS } from '../time/dates';
import type { Instant } from '../time/instants';
import type { TimeOfDay, UtcOffset } from '../time/zone';
import type { Plan, SubscriptionStatus } from '../vocabulary';
import { field } from './fields';

export interface Shift {
  id: string;
  plantId: string;
  name: string;
  start: TimeOfDay;
  end: TimeOfDay;
  /** The days on which it starts; 1 is Monday. */
  weekdays: number[];
  active: boolean;
}

export interface Area {
  id: string;
  plantId: string;
  name: string;
  ownerUserId: string;
  active: boolean;
}

export interface Plant {
  id: string;
  name: string;
  timeZone: string;
  /** Covers the plant's whole history and at least the coming year. */
  utcOffsets: UtcOffset[];
  subscriptionStatus: SubscriptionStatus;
  trialEndsAt: Instant;
  /** From this instant the plant is read-only, unless it pays. */
  accessEndsAt: Instant;
  plan: Plan | null;
  photoSetting: boolean;
  auditorsMayExcuse: boolean;
  shifts: Shift[];
  areas: Area[];
}

export const shiftInput = yup.object({
  name: field.text(LIMITS.name).required('Name the shift'),
  start: field.time().required(),
  end: field.time().required(),
  weekdays: field
    .list(yup.number().oneOf(WEEKDAYS).required(), WEEKDAYS.length)
    .min(1, 'Choose at least one day')
    .default(WEEKDAYS),
});
export type ShiftInput = yup.InferType<typeof shiftInput>;

export const areaInput = yup.object({ name: field.text(LIMITS.name).required('Name the area') });

export const plantInput = yup.object({
  name: field.text(LIMITS.name).required('Name your plant'),
  timeZone: field.text(LIMITS.name).required('Choose a time zone'),
  shifts: field.list(shiftInput, LIMITS.shifts).min(1, 'Add at least one shift').required(),
  areas: field.list(areaInput, LIMITS.areas).min(1, 'Add at least one area').required(),
});
export type PlantInput = yup.InferType<typeof plantInput>;
