import { LIMITS } from '@tierwalk/domain';
import type { ParseConfig } from 'papaparse';
import { findHeader } from './columns';
import { HEADER_DEPTH, type SheetRow, sheetRow, tooManyRows, unreadableFile } from './sheet';

const TAB = '\t';
const SEPARATORS = [TAB, ';', ',', '|'];
// Characters that nobody types, for text that has no separators or no quoting.
const ONE_COLUMN = '\u001F';
const NO_QUOTES = '\u001E';
/** Empty lines are no rows, but each still takes time to read. */
const MOST_LINES = 100_000;
/** This many characters are read once for each separator that they might have. */
const SAMPLE_LENGTH = 200_000;

interface Reading {
  separator: string;
  rows: SheetRow[];
  /** The first line with a quotation mark out of place. */
  misquoted?: number;
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadableFile(
      'This file’s encoding is not UTF-8, so its letters cannot be read safely. Save it as “CSV UTF-8” or “Excel Workbook (.xlsx)”, or paste its text.',
    );
  }
}

async function split(
  text: string,
  separator: string,
  config: Pick<ParseConfig, 'preview' | 'quoteChar'> = {},
): Promise<Reading> {
  const { default: Papa } = await import('papaparse');
  const reading: Reading = { separator, rows: [] };
  let line = 0;
  // People type a space after the separator, which would hide the quotation mark that opens a cell.
  Papa.parse<string[]>(text.replace(new RegExp(`(?<=[${separator}]) (?="[^"])`, 'g'), ''), {
    ...config,
    delimiter: separator,
    newline: '\n',
    step: ({ data, errors }) => {
      const row = sheetRow(++line, data);
      if (line > MOST_LINES) throw tooManyRows();
      if (errors.length > 0) reading.misquoted ??= line;
      if (row && reading.rows.push(row) > LIMITS.importRows + HEADER_DEPTH) throw tooManyRows();
    },
  });
  return reading;
}

/** A header shows the separator. Without one, a comma is more likely part of a sentence, unless every line agrees. */
async function findSeparator(text: string, isCsv: boolean): Promise<string> {
  const tops = await Promise.all(
    [ONE_COLUMN, ...SEPARATORS].map((separator) => split(text, separator, { preview: HEADER_DEPTH })),
  );
  const scores = tops.map(({ rows }) => findHeader(rows)?.score ?? 0);
  const best = Math.max(...scores);
  const isRegular = ({ separator, rows }: Reading): boolean =>
    separator === TAB
      ? rows.filter(({ cells }) => cells.length > 1).length > rows.length / 2
      : isCsv &&
        rows.length > 1 &&
        rows.every(({ cells }) => cells.length > 1 && cells.length === rows[0]?.cells.length);
  return (best > 0 ? tops[scores.indexOf(best)] : tops.find(isRegular))?.separator ?? ONE_COLUMN;
}

/** Reads CSV, cells copied from a spreadsheet, or a plain list with a question on each line. */
export async function readText(bytes: Buffer, fileName: string): Promise<SheetRow[]> {
  const text = decode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/^(```.*|sep=.)$/gm, '')
    .trimEnd();
  const separator = await findSeparator(text.slice(0, SAMPLE_LENGTH), /\.csv$/i.test(fileName));
  const { rows, misquoted } = await split(text, separator);
  if (!misquoted) return rows;
  // In copied text, a quotation mark may simply begin a sentence.
  if (separator === TAB || separator === ONE_COLUMN)
    return (await split(text, separator, { quoteChar: NO_QUOTES })).rows;
  throw unreadableFile(
    `Line ${misquoted} has a quotation mark (") that does not enclose a whole cell. Remove it, or save the file again from your spreadsheet.`,
  );
}
