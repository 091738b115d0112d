import * as yup from 'yup';
import { LIMITS } from '../limits';
import { field } from './fields';

export interface Page<T> {
  items: T[];
  /** Pass it back as `cursor`. Null on the last page. */
  next: string | null;
}

export const pageQuery = yup.object({
  cursor: field.text(4000),
  limit: yup.number().integer().min(1).max(LIMITS.page).default(LIMITS.page),
});
export type PageQuery = yup.InferType<typeof pageQuery>;
