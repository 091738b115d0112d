import * as yup from 'yup';
import { LIMITS } from '../limits';
import { LAYERS } from '../vocabulary';
import { field } from './fields';

export const scheduleInput = yup.object({
  layer: field.choice(LAYERS).required(),
  areaId: field.id().required('Choose an area'),
  /** Several take turns, in this order. */
  assigneeIds: field.ids().required(),
  questionCount: yup
    .number()
    .typeError('Enter a number')
    .integer()
    .min(1)
    .max(LIMITS.questionsPerAudit)
    .required(),
  active: yup.boolean().default(true),
  /** L1 only: the shifts that it covers. Null covers all, including shifts added later. */
  shiftIds: field.ids().min(1, 'Choose at least one shift').nullable().default(null),
  /** L1 only: people for one shift, in place of `assigneeIds`. */
  shiftAssignees: field
    .list(yup.object({ shiftId: field.id().required(), assigneeIds: field.ids().required() }), LIMITS.shifts)
    .default([]),
});
export type ScheduleInput = yup.InferType<typeof scheduleInput>;

export interface Schedule extends ScheduleInput {
  id: string;
  plantId: string;
}
