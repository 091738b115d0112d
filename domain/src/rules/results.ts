import type { AnswerInput } from '../api/answers';
import type { Question } from '../api/questions';
import { fieldRefusal, type Refusal } from '../refusals';
import { CHOICE_LABELS, CHOICES, NOT_APPLICABLE, type Result } from '../vocabulary';
import { compareDecimal, readDecimal } from './decimals';
import { isNote } from './findings';

export type Check = Pick<Question, 'answerType' | 'expected' | 'min' | 'max' | 'allowNa'>;

/** A value in its stored spelling, with its result. Null when the question takes no such value. */
export function judgeValue(check: Check, typed: string): { value: string; result: Result } | null {
  const word = typed.trim().toLowerCase();
  if (word === NOT_APPLICABLE || word === 'n/a')
    return check.allowNa ? { value: NOT_APPLICABLE, result: 'na' } : null;
  if (check.answerType !== 'number') {
    const value = CHOICES[check.answerType].find((choice) => choice === word);
    return value ? { value, result: value === check.expected ? 'pass' : 'fail' } : null;
  }
  const value = readDecimal(word);
  if (value === null) return null;
  const tooLow = check.min !== null && compareDecimal(value, check.min) < 0;
  const tooHigh = check.max !== null && compareDecimal(value, check.max) > 0;
  return { value, result: tooLow || tooHigh ? 'fail' : 'pass' };
}

export function valueRefusal({ answerType }: Check): Refusal {
  const message =
    answerType === 'number'
      ? 'Enter a number, like 9.5 or -20'
      : `Answer ${CHOICES[answerType].join(' or ')}`;
  return fieldRefusal('invalid', 'value', message);
}

/** N/A needs its reason, and so do "Fixed on the spot" and taking back a fail that was already queued. */
export function missingNote(
  { note, fixedNote }: Pick<AnswerInput, 'note' | 'fixedNote'>,
  result: Result,
  replaces: Result | undefined,
): Refusal | null {
  if (result === 'fail') {
    return typeof fixedNote === 'string' && !isNote(fixedNote)
      ? fieldRefusal('note_required', 'fixedNote')
      : null;
  }
  return (result === 'na' || replaces === 'fail') && !isNote(note)
    ? fieldRefusal('note_required', 'note')
    : null;
}

const withUnit = (text: string, unit: string | null): string => (unit ? `${text} ${unit}` : text);

/** "No", "N/A", "4.8 bar". */
export function describeValue({ unit }: Pick<Question, 'unit'>, value: string): string {
  const labels: Partial<Record<string, string>> = CHOICE_LABELS;
  return labels[value] ?? withUnit(value, unit);
}

/** "Yes", "5.5 to 6.5 bar", "at least 3". */
export function describeExpected({
  expected,
  min,
  max,
  unit,
}: Pick<Question, 'expected' | 'min' | 'max' | 'unit'>): string {
  if (expected) return CHOICE_LABELS[expected];
  if (min === null) return withUnit(`at most ${max}`, unit);
  return withUnit(max === null ? `at least ${min}` : `${min} to ${max}`, unit);
}

/** "Answered 4.8 bar, expected 5.5 to 6.5 bar" */
export function describeAnswer(
  question: Pick<Question, 'expected' | 'min' | 'max' | 'unit'>,
  value: string,
): string {
  return `Answered ${describeValue(question, value)}, expected ${describeExpected(question)}`;
}
