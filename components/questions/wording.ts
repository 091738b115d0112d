import { type BankTally, counted, type Layer, QUESTION_LABELS, type QuestionField } from '@tierwalk/domain';

export interface Named {
  id: string;
  name: string;
}

const MOST_NAMED = 2;

export function namesOf(known: readonly Named[], ids: readonly string[]): string[] {
  return known.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
}

/** "All areas", "Press 1, Weld cell", "12 areas". */
export function describeAreas(areas: readonly Named[], ids: readonly string[]): string {
  const names = namesOf(areas, ids);
  if (names.length > 1 && names.length === areas.length) return 'All areas';
  return names.length > MOST_NAMED ? counted(names.length, 'area') : names.join(', ') || 'No active area';
}

/** "28 questions added, 2 questions updated". */
export function describeTally({ created, updated }: BankTally): string {
  const parts = [
    created && `${counted(created, 'question')} added`,
    updated && `${counted(updated, 'question')} updated`,
  ];
  return parts.filter(Boolean).join(', ') || 'Nothing needed changing';
}

export const describeLayers = (layers: readonly Layer[]): string => [...layers].sort().join(' ');

export const describeFields = (fields: QuestionField[]): string =>
  fields.map((field) => QUESTION_LABELS[field]).join(', ');
