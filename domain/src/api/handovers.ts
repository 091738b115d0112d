import * as yup from 'yup';
import { field } from './fields';

const receiver = field.id().required('Choose who takes over');

export const auditHandoverInput = yup.object({ toUserId: receiver });
export type AuditHandoverInput = yup.InferType<typeof auditHandoverInput>;

export const handoverInput = yup.object({
  fromUserId: field.id().required('Choose who is away'),
  toUserId: receiver.test(
    'other',
    'Choose someone else',
    (id, { parent }) => !id || id !== parent.fromUserId,
  ),
  from: field.date().required('Choose the first day'),
  to: field.endDate().required('Choose the last day'),
});
export type HandoverInput = yup.InferType<typeof handoverInput>;

/** Counts of audits. */
export interface Handover {
  handed: number;
  /** They stay where they were, because the one who takes over does not hold their layer. */
  kept: number;
}
