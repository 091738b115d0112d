import * as yup from 'yup';
import { LIMITS } from '../limits';
import { fieldRefusal, type RefusalBody } from '../refusals';
import { type Answer, answerInput, type AnswerInput } from './answers';
import type { Audit } from './audits';
import { batchParser, field, parseInput } from './fields';

export const completionInput = yup.object({
  /** The time of Submit. */
  answeredAt: field.instant().required(),
  drawId: field.id().nullable(),
});

export const excuseInput = yup.object({
  reason: field.text(LIMITS.reason).required('Give a reason'),
  /** When an auditor excused it on a device that was offline. */
  excusedAt: field.instant(),
});

const answerItem = answerInput.shape({ kind: field.choice(['answer']).required() });
const ofAudit = { auditId: field.id().required() };
const completionItem = completionInput.shape(ofAudit);
const excuseItem = excuseInput.shape(ofAudit);

export type AnswerItem = { kind: 'answer' } & AnswerInput;
export type CompletionItem = { kind: 'completion' } & yup.InferType<typeof completionItem>;
export type ExcuseItem = { kind: 'excuse' } & yup.InferType<typeof excuseItem>;
export type SyncItem = AnswerItem | CompletionItem | ExcuseItem;

/** Items are read one by one, with `syncItemParser`, so that a bad one does not refuse the batch. */
export const syncInput = yup.object({ items: yup.array().required() });

/** Returns a function that reads the items of one request. */
export function syncItemParser(): (item: unknown) => SyncItem {
  const parseAnswer = batchParser(answerItem);
  return (item) => {
    if (typeof item === 'object' && item !== null && 'kind' in item) {
      const { kind } = item;
      if (kind === 'answer') return parseAnswer(item);
      if (kind === 'completion') return { kind, ...parseInput(completionItem, item) };
      if (kind === 'excuse') return { kind, ...parseInput(excuseItem, item) };
    }
    throw fieldRefusal('invalid', 'kind', 'An item’s kind is answer, completion or excuse.');
  };
}

/** Status 200 carries the answer, or the audit for the other kinds. Any other status carries the refusal. */
export interface SyncResult {
  status: number;
  body: Answer | Audit | RefusalBody;
}

export interface SyncReply {
  results: SyncResult[];
}
