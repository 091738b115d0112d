import * as yup from 'yup';
import { LAYERS, ROLES } from '../vocabulary';
import { field } from './fields';

/** What someone may do in the plant, and which audits they may be given. */
export const accessInput = yup.object({
  role: field.choice(ROLES).required('Choose a role'),
  layers: field.choices(LAYERS).required(),
});
export type AccessInput = yup.InferType<typeof accessInput>;

export const successorInput = yup.object({ successorId: field.id().nullable() });
export type SuccessorInput = yup.InferType<typeof successorInput>;

export const userChangeInput = accessInput.partial().concat(successorInput).shape({ active: yup.boolean() });
export type UserChangeInput = yup.InferType<typeof userChangeInput>;

/** What would pass to others if this person left. */
export interface Workload {
  areas: number;
  findings: number;
  audits: number;
  /** These stay theirs, and only they can finish them. */
  auditsInProgress: number;
}
