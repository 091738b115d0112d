import { Readable } from 'node:stream';
import type { SheetFormat } from '@tierwalk/domain';
import type { Row as WorkbookRow } from 'write-excel-file/universal';
import { Download } from '../http/download';

export type SheetValue = string | number | null;

export interface SheetColumn<Row> {
  title: string;
  /** In characters. */
  width?: number;
  value: (row: Row) => SheetValue;
}

export interface SheetContent<Row> {
  /** The file's name, without its extension. */
  fileName: string;
  /** The workbook's tab. */
  title: string;
  columns: readonly SheetColumn<Row>[];
  rows: Iterable<Row> | AsyncIterable<Row>;
}

const ROWS_PER_CHUNK = 500;
const USUAL_WIDTH = 16;
// Without it, Excel reads a CSV file in the computer's own code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's own pattern misses a formula that has a line break in it.
const FORMULA_START = /^[=+\-@\t\r]/;

async function* csvChunks<Row>({ columns, rows }: SheetContent<Row>): AsyncGenerator<string> {
  const { default: Papa } = await import('papaparse');
  const write = (lines: SheetValue[][]): string =>
    `${Papa.unparse(lines, { escapeFormulae: FORMULA_START })}\r\n`;

  yield BYTE_ORDER_MARK + write([columns.map(({ title }) => title)]);
  const waiting: SheetValue[][] = [];
  for await (const row of rows) {
    waiting.push(columns.map(({ value }) => value(row)));
    if (waiting.length === ROWS_PER_CHUNK) yield write(waiting.splice(0));
  }
  if (waiting.length > 0) yield write(waiting);
}

async function workbook<Row>({ title, columns, rows }: SheetContent<Row>): Promise<Buffer> {
  const { default: writeWorkbook } = await import('write-excel-file/universal');
  const lines: WorkbookRow[] = [columns.map((column) => ({ value: column.title, fontWeight: 'bold' }))];
  // A string is stored as a text cell, which a spreadsheet never evaluates.
  for await (const row of rows) lines.push(columns.map(({ value }) => value(row)));
  const file = writeWorkbook(lines, {
    sheet: title,
    stickyRowsCount: 1,
    columns: columns.map(({ width = USUAL_WIDTH }) => ({ width })),
  });
  return Buffer.from(await file.toArrayBuffer());
}

/** Rows as a file in which users' text stays text. CSV streams; a workbook is built in memory. */
export async function sheetDownload<Row>(format: SheetFormat, content: SheetContent<Row>): Promise<Download> {
  const body = format === 'csv' ? Readable.from(csvChunks(content)) : await workbook(content);
  return new Download({ type: format, name: `${content.fileName}.${format}`, body });
}
