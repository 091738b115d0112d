import * as yup from 'yup';
import { LIMITS } from '../limits';
import { repeatedName } from '../rules/names';
import { WEEKDAYS } from '../time/dates';
import type { Instant } from '../time/instants';
import type { TimeOfDay, UtcOffset } from '../time/zone';
import type { Layer, Plan, SubscriptionStatus } from '../vocabulary';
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

export interface TimeZoneChoice {
  /** "Asia/Kolkata" */
  id: string;
  /** "India Standard Time" */
  name: string;
}

/** One schedule's open and coming audits that nobody has. */
export interface UnassignedAudits {
  scheduleId: string;
  layer: Layer;
  areaId: string;
  count: number;
}

/** What still stands between a plant and audits that get done. */
export interface PlantReadiness {
  hasQuestions: boolean;
  hasColleagues: boolean;
  hasSchedules: boolean;
  hasAudits: boolean;
  unassigned: UnassignedAudits[];
}

const weekdays = field
  .list(yup.number().oneOf(WEEKDAYS).required(), WEEKDAYS.length)
  .min(1, 'Choose at least one day');

export const shiftInput = yup.object({
  name: field.text(LIMITS.name).required('Name the shift'),
  start: field.time().required('Enter when it starts'),
  end: field.time().required('Enter when it ends'),
  weekdays: weekdays.default(WEEKDAYS),
});
export type ShiftInput = yup.InferType<typeof shiftInput>;

export const shiftChange = yup.object({
  name: field.text(LIMITS.name).min(1, 'Name the shift'),
  start: field.time(),
  end: field.time(),
  weekdays,
  active: yup.boolean(),
});
export type ShiftChange = yup.InferType<typeof shiftChange>;

const areaList = field
  .list(yup.object({ name: field.text(LIMITS.name).required('Name the area') }), LIMITS.areas)
  .min(1, 'Add at least one area')
  .required('Add at least one area')
  .test('distinct', (areas, { createError }) => {
    const repeat = repeatedName(areas);
    // As a function, so that yup takes nothing in the name for a placeholder.
    return (
      !repeat ||
      createError({ message: () => `“${repeat.name}” is listed twice. Give each area its own name.` })
    );
  });

export const newAreasInput = yup.object({
  areas: areaList,
  /** Whoever adds them, if left out. */
  ownerUserId: field.id(),
  /** They get this area's questions and schedules. */
  likeAreaId: field.id().nullable(),
  /** They get the questions that every active area has. */
  askPlantWide: yup.boolean(),
});
export type NewAreasInput = yup.InferType<typeof newAreasInput>;

export const areaChange = yup.object({
  name: field.text(LIMITS.name).min(1, 'Name the area'),
  ownerUserId: field.id(),
  active: yup.boolean(),
});
export type AreaChange = yup.InferType<typeof areaChange>;

export const SHIFT_NAME_TAKEN = 'Another shift has this name';

export const plantInput = yup.object({
  name: field.text(LIMITS.name).required('Name your plant'),
  timeZone: field.text(LIMITS.name).required('Choose a time zone'),
  shifts: field
    .list(shiftInput, LIMITS.shifts)
    .min(1, 'Add at least one shift')
    .required('Add at least one shift')
    .test('distinct', (shifts, { createError, path }) => {
      const repeat = repeatedName(shifts);
      return !repeat || createError({ path: `${path}[${repeat.index}].name`, message: SHIFT_NAME_TAKEN });
    }),
  areas: areaList,
});
export type PlantInput = yup.InferType<typeof plantInput>;

export const plantChange = yup.object({
  name: field.text(LIMITS.name).min(1, 'Name your plant'),
  timeZone: field.text(LIMITS.name).min(1, 'Choose a time zone'),
  photoSetting: yup.boolean(),
  auditorsMayExcuse: yup.boolean(),
});
export type PlantChange = yup.InferType<typeof plantChange>;
