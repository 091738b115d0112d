import type {
  Answer,
  AnswerInput,
  AnswerItem,
  CompletionItem,
  ExcuseItem,
  Question,
  Result,
  WalkableAudit,
} from '@tierwalk/domain';
import type { ApiError } from '@/services/apiError';

interface Entry<Item> {
  id: string;
  /** Rises with each entry, whatever the clock does. */
  order: number;
  /** What is sent. It never changes, so that a retry is a replay. */
  item: Item;
  refusal?: ApiError;
}

export interface AnswerEntry extends Entry<AnswerItem> {
  question: Pick<Question, 'text' | 'severity' | 'unit'>;
  result: Result;
  /** Its question already had an answer. */
  revises: boolean;
}

export type OutboxEntry = AnswerEntry | Entry<CompletionItem | ExcuseItem>;

export const isAnswerEntry = (entry: OutboxEntry): entry is AnswerEntry => entry.item.kind === 'answer';

/** An answer as this device knows it. The finding's details are there only if it was given here. */
export interface HeldAnswer
  extends Omit<Answer, 'answeredBy' | 'receivedAt'>, Pick<AnswerInput, 'ownerId' | 'dueDate' | 'fixedNote'> {
  /** Still in the outbox. */
  unsent?: boolean;
  refusal?: ApiError;
}

/** An audit as it was when work on it began here, with what the server has confirmed since. */
export interface PinnedAudit extends Omit<WalkableAudit, 'answers'> {
  answers: HeldAnswer[];
}

/** An audit as this device knows it. */
export interface HeldAudit extends PinnedAudit {
  /** `refused` if any of its items is, else `waiting` while any is in the outbox. */
  sync: 'synced' | 'waiting' | 'refused';
}
