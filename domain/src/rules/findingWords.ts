import type { Finding, NamedEvent, Recheck } from '../api/findings';
import type { PlantDate } from '../time/dates';
import { FINDING_STATUS_LABELS } from '../vocabulary';
import { describeValue } from './results';

/** The question, with what was measured: "Clamp air pressure: 4.8 bar". */
export function findingTitle({ questionText, reading }: Pick<Finding, 'questionText' | 'reading'>): string {
  if (reading === null) return questionText;
  return `${questionText}${/[?:.]$/.test(questionText) ? '' : ':'} ${reading}`;
}

/** The number in "F-142", however it was typed: "f142", "#142", "142". */
export function findingNumberIn(search: string): number | null {
  const digits = /^(?:f[\s–-]*|#)?(\d{1,9})$/i.exec(search)?.[1];
  return digits ? Number(digits) : null;
}

interface EventWording {
  /** The unit of the finding's question. */
  unit?: string | null;
  formatDate?: (date: PlantDate) => string;
}

/** The heading of an event in a finding's history. */
export function describeEvent(
  event: NamedEvent,
  { unit = null, formatDate = String }: EventWording = {},
): string {
  const change = (word: (value: string) => string): string =>
    `from ${word(event.oldValue ?? '')} to ${word(event.newValue ?? '')}`;
  switch (event.kind) {
    case 'opened':
      return 'Opened';
    case 'moved':
      return event.to === 'open' ? 'Reopened' : FINDING_STATUS_LABELS[event.to];
    case 'owner':
      return `Owner changed from ${event.oldName} to ${event.newName}`;
    case 'due_date':
      return `Due date changed ${change(formatDate)}`;
    case 'corrected':
      return `Answer corrected ${change((value) => describeValue({ unit }, value))}`;
  }
}

/** "Held 2 of 3", or "Failed again". */
export function describeRecheck({ held, wanted, failedFindingId }: Recheck): string {
  return failedFindingId ? 'Failed again' : `Held ${held} of ${wanted}`;
}
