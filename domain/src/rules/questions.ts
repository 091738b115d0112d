import type { BulkQuestionChange, ListChange, QuestionField, QuestionInput } from '../api/questions';
import { unique } from '../collections';
import { fieldRefusal } from '../refusals';
import { type AnswerType, type Choice, CHOICES, LAYERS } from '../vocabulary';

/** What the editor, the history and a spreadsheet's header call each field, in the export's order. */
export const QUESTION_LABELS: Record<QuestionField, string> = {
  text: 'Question',
  category: 'Category',
  answerType: 'Answer type',
  expected: 'Expected answer',
  min: 'Min',
  max: 'Max',
  unit: 'Unit',
  severity: 'Severity',
  layers: 'Layers',
  areaIds: 'Areas',
  alertTeamIds: 'Alert teams',
  guidance: 'What to look for',
  reactionPlan: 'Reaction plan',
  allowNa: 'Allow N/A',
  alwaysAsk: 'Always ask',
  alwaysAskUntil: 'Always ask until',
  reference: 'Reference',
  active: 'Active',
};
export const QUESTION_FIELDS = Object.keys(QUESTION_LABELS) as QuestionField[];

export const BLANK_QUESTION: QuestionInput = {
  text: '',
  category: null,
  answerType: 'yes_no',
  expected: 'yes',
  min: null,
  max: null,
  unit: null,
  severity: 'medium',
  layers: [...LAYERS],
  areaIds: [],
  alertTeamIds: [],
  guidance: null,
  reactionPlan: null,
  allowNa: false,
  alwaysAsk: false,
  alwaysAskUntil: null,
  reference: null,
  active: true,
};

const OPPOSITES: Record<Choice, Choice> = { yes: 'no', no: 'yes', pass: 'fail', fail: 'pass' };

export function withExpectedFlipped<Q extends Pick<QuestionInput, 'expected'>>(question: Q): Q {
  return { ...question, expected: question.expected && OPPOSITES[question.expected] };
}

/** The expected answer in a type's own words: "no" and "fail" stand for each other, as do "yes" and "pass". */
export function expectedFor(answerType: AnswerType, expected: Choice | null): Choice | null {
  if (answerType === 'number') return null;
  const [positive, negative] = CHOICES[answerType];
  return expected === 'no' || expected === 'fail' ? negative : positive;
}

function isSame(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && new Set([...a, ...b]).size === a.length;
}

/** The order within a list means nothing. */
export function changedFields(before: QuestionInput, after: QuestionInput): QuestionField[] {
  return QUESTION_FIELDS.filter((name) => !isSame(before[name], after[name]));
}

export function changedList<T>(own: T[], mode: ListChange, given: T[] | undefined): T[] {
  if (!given) return own;
  if (mode === 'replace') return given;
  return mode === 'add' ? unique([...own, ...given]) : own.filter((item) => !given.includes(item));
}

export function withBulkChange<Q extends QuestionInput>(question: Q, change: BulkQuestionChange): Q {
  const changed = {
    ...question,
    areaIds: changedList(question.areaIds, change.mode, change.areaIds),
    layers: changedList(question.layers, change.mode, change.layers),
    alertTeamIds: changedList(question.alertTeamIds, change.mode, change.alertTeamIds),
    active: change.active ?? question.active,
  };
  for (const name of ['areaIds', 'layers'] as const) {
    if (changed[name].length > 0) continue;
    const lost = QUESTION_LABELS[name].toLowerCase();
    throw fieldRefusal(
      'invalid',
      name,
      `“${question.text}” would be left with no ${lost}. Make it inactive instead.`,
    );
  }
  return changed;
}
