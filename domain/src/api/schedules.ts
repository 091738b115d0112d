import * as yup from 'yup';
import { unique } from '../collections';
import { LIMITS } from '../limits';
import { LAYERS } from '../vocabulary';
import type { Audit } from './audits';
import { field } from './fields';

const onlyForL1: yup.TestConfig<unknown[] | null | undefined> = {
  name: 'layer',
  message: 'Only an L1 schedule goes by shift',
  test: (list, { parent }) => parent.layer === 'L1' || !list?.length,
};

const hasNoRepeats = (values: readonly unknown[] = []): boolean => unique(values).length === values.length;

/** The shifts that it covers. Null covers all, including shifts added later. */
const shiftIds = field.ids().min(1, 'Choose at least one shift').nullable().test(onlyForL1);

/** People for one shift, in place of `assigneeIds`. */
const shiftAssignees = field
  .list(yup.object({ shiftId: field.id().required(), assigneeIds: field.ids().required() }), LIMITS.shifts)
  .test(onlyForL1)
  .test('distinct', 'List each shift once', (lists) => hasNoRepeats(lists?.map((list) => list?.shiftId)));

/** All of a schedule but its area. */
const layerPlan = yup.object({
  layer: field.choice(LAYERS).required(),
  /** Several take turns, in this order. */
  assigneeIds: field.ids().required(),
  questionCount: yup
    .number()
    .typeError('Enter a number')
    .integer()
    .min(1)
    .max(LIMITS.questionsPerAudit)
    .required('Enter a number'),
  active: yup.boolean().default(true),
  shiftIds: shiftIds.default(null),
  shiftAssignees: shiftAssignees.default([]),
});
export type LayerPlan = yup.InferType<typeof layerPlan>;

export const scheduleInput = layerPlan.shape({ areaId: field.id().required('Choose an area') });
export type ScheduleInput = yup.InferType<typeof scheduleInput>;

/** What is left out stays as it is. */
export const scheduleChange = scheduleInput.shape({ active: yup.boolean(), shiftIds, shiftAssignees });
export type ScheduleChange = yup.InferType<typeof scheduleChange>;

/** A schedule for each area and each layer. */
export const bulkScheduleInput = yup.object({
  areaIds: field.ids(LIMITS.areas).min(1, 'Choose at least one area').required(),
  layers: field
    .list(layerPlan, LAYERS.length)
    .min(1, 'Choose at least one layer')
    .required()
    .test('distinct', 'List each layer once', (plans) => hasNoRepeats(plans?.map((plan) => plan?.layer))),
  replaceExisting: yup.boolean().default(false),
});
export type BulkScheduleInput = yup.InferType<typeof bulkScheduleInput>;

export interface Schedule extends ScheduleInput {
  id: string;
  plantId: string;
}

export type ScheduleWarning = 'no_questions' | 'no_shifts' | 'nobody_eligible' | 'crowded_out';

/** How a schedule stands with the question bank, the shifts and the people. */
export interface ScheduleOutlook {
  /** Active questions for its layer and area. */
  bankCount: number;
  alwaysAskCount: number;
  /** The gravest first. */
  warnings: ScheduleWarning[];
}

export interface ListedSchedule extends Schedule, ScheduleOutlook {}

export interface SchedulePreview extends ScheduleOutlook {
  audits: Pick<Audit, 'periodKey' | 'periodStart' | 'periodEnd' | 'shiftId' | 'assigneeId'>[];
}
