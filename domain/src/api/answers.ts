import * as yup from 'yup';
import { LIMITS } from '../limits';
import type { Instant } from '../time/instants';
import type { Result } from '../vocabulary';
import { field } from './fields';

export interface Answer {
  id: string;
  clientId: string;
  auditId: string;
  questionId: string;
  questionVersion: number;
  questionText: string;
  value: string;
  result: Result;
  partNumber: string | null;
  operatorName: string | null;
  note: string | null;
  photoIds: string[];
  answeredAt: Instant;
  answeredBy: string;
  receivedAt: Instant;
  findingId: string | null;
}

export const answerInput = yup.object({
  clientId: field.id().required(),
  auditId: field.id().required(),
  questionId: field.id().required(),
  questionVersion: yup.number().integer().min(1).max(1_000_000).required(),
  value: field.text(LIMITS.answerValue).required('Give an answer'),
  answeredAt: field.instant().required(),
  drawId: field.id().nullable(),
  partNumber: field.text(LIMITS.partNumber).nullable(),
  operatorName: field.text(LIMITS.operatorName).nullable(),
  note: field.text(LIMITS.note).nullable(),
  photoIds: field.ids(LIMITS.photosPerAnswer).nullable(),
  ownerId: field.id().nullable(),
  dueDate: field.date().nullable(),
  /** "Fixed on the spot": what was done. The finding opens and moves to contained. */
  fixedNote: field.text(LIMITS.note).nullable(),
});
export type AnswerInput = yup.InferType<typeof answerInput>;
