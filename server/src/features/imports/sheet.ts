import { stripVTControlCharacters } from 'node:util';
import { fieldRefusal, LIMITS, type Refusal } from '@tierwalk/domain';
import { storableText } from '../../http/body';

/** A number only where a workbook stored one; a blank is ''. */
export type Cell = string | number;

export interface SheetRow {
  /** From 1, as a spreadsheet shows it. */
  line: number;
  cells: Cell[];
}

/** A sheet's rows, less the empty ones. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

/** How far down a header may stand. */
export const HEADER_DEPTH = 50;

export const unreadableFile = (message: string): Refusal => fieldRefusal('invalid', 'file', message);

export const tooManyRows = (): Refusal =>
  fieldRefusal(
    'too_large',
    'file',
    `This file has more than ${LIMITS.importRows.toLocaleString('en')} rows. Split it, and import each part.`,
  );

/** Text as it looks on screen: without what is invisible, or the apostrophe that marks it as no formula. */
export function visibleText(text: string): string {
  return storableText(stripVTControlCharacters(text))
    .normalize('NFC')
    .replace(/[\u00AD\u200B]/g, '')
    .replace(/(?! \w)(?:(?!\n)[\s\p{Control}])+/gu, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim()
    .replace(/^'(?=[=+\-@])/, '');
}

export const oneLine = (cell: Cell): string => String(cell).replace(/\n+/g, ' ');

/** Equal for texts that differ only in case or spacing. */
export const textKey = (text: string): string => oneLine(visibleText(text)).toLowerCase();

/** Enough of a cell to tell what it holds. A whole one may be megabytes long. */
export const startOf = (cell: Cell = ''): string => String(cell).slice(0, LIMITS.questionText);

/** Letters and digits alone, so that "Yes / No", "yes-no" and "YES/NO." are one word. */
export const wordKey = (cell: Cell): string =>
  startOf(cell)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Looks a cell up among each value's spellings, which are separated by commas. */
export function spellings<Value extends string>(
  table: Record<Value, string>,
): (cell: Cell) => Value | undefined {
  const values = new Map(
    (Object.keys(table) as Value[]).flatMap((value) =>
      table[value].split(',').map((word) => [wordKey(word), value]),
    ),
  );
  return (cell) => values.get(wordKey(cell));
}

export function sheetRow(line: number, given: Cell[]): SheetRow | null {
  const cells = given
    .slice(0, LIMITS.importColumns)
    .map((cell) => (cell && typeof cell === 'string' ? visibleText(cell) : cell));
  return cells.some((cell) => cell !== '') ? { line, cells } : null;
}
