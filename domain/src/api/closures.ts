import * as yup from 'yup';
import { LIMITS } from '../limits';
import { field } from './fields';

export const closureInput = yup.object({
  from: field.date().required('Choose the first day'),
  to: field.endDate().required('Choose the last day'),
  reason: field.text(LIMITS.reason).required('Give a reason'),
  /** Empty closes the whole plant. */
  areaIds: field.ids().default([]),
});
export type ClosureInput = yup.InferType<typeof closureInput>;

export interface Closure extends ClosureInput {
  id: string;
  plantId: string;
}
