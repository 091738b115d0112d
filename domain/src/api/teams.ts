import * as yup from 'yup';
import { LIMITS } from '../limits';
import { field } from './fields';

export interface Team {
  id: string;
  plantId: string;
  name: string;
  memberIds: string[];
}

export const teamInput = yup.object({
  name: field.text(LIMITS.name).required('Name the team'),
  memberIds: field.ids().required(),
});
export type TeamInput = yup.InferType<typeof teamInput>;
