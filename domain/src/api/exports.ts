import { LIMITS } from '../limits';
import { Refusal } from '../refusals';
import { shiftNameOf } from '../rules/auditRecords';
import type { PlantDate } from '../time/dates';
import type { ListedAudit } from './auditRecords';
import type { ReportFilters } from './reports';

/** The lists that export as spreadsheets. Answers take the filters of their audits. */
export const SHEET_KINDS = ['findings', 'audits', 'answers'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];
export const SHEET_TITLES: Record<SheetKind, string> = {
  findings: 'Findings',
  audits: 'Audits',
  answers: 'Answers',
};

/** A file's name without its extension: "findings-L1-2026-10-05-to-2026-11-08". */
export function exportName(
  kind: SheetKind | 'evidence-pack',
  { layer, from, to }: ReportFilters,
  today: PlantDate,
): string {
  return [kind, layer, from && `${from}-to`, to ?? today].filter(Boolean).join('-');
}

// File systems take 255 bytes, and a letter may need three.
const NAME_LETTERS = 80;

/** "audit-L1-2026-11-03-Press-1-Day" */
export function recordName(
  audit: Pick<ListedAudit, 'layer' | 'periodStart' | 'periodKey' | 'areaName'>,
): string {
  const name = ['audit', audit.layer, audit.periodStart, audit.areaName, shiftNameOf(audit)].join(' ');
  return name
    .slice(0, NAME_LETTERS)
    .split(/[^\p{L}\p{M}\p{N}]/u)
    .filter(Boolean)
    .join('-');
}

function tooLarge(file: string, limit: number, things: string, wayOut: string): Refusal {
  const message = `${file} holds at most ${limit.toLocaleString('en')} ${things}, and this one would have more. ${wayOut}`;
  return new Refusal('export_too_large', { message });
}

export function workbookTooLarge(kind: SheetKind): Refusal {
  const wayOut = 'Choose a shorter range, or export CSV, which has no limit.';
  return tooLarge('An Excel export', LIMITS.workbookRows, kind, wayOut);
}

export function packTooLarge(limit: number, things: string): Refusal {
  const wayOut = 'Choose a shorter range and make a pack for each part, or export CSV, which has no limit.';
  return tooLarge('An evidence pack', limit, things, wayOut);
}
