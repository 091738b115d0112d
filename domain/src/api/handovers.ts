import * as yup from 'yup';
import type { Instant } from '../time/instants';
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

/** It is kept, so that audits planned later on its dates change hands too. */
export interface Handover extends HandoverInput {
  id: string;
  handedBy: string;
  handedAt: Instant;
}

/** Counts of the audits that are planned already. */
export interface HandoverTally {
  handed: number;
  /** They stay where they were, because the one who takes over does not hold their layer. */
  kept: number;
}
