import { Readable } from 'node:stream';
import type { SheetFormat } from '@tierwalk/domain';
import type { Cell, Row as WorkbookRow } from 'write-excel-file/universal';
import { Download } from '../http/download';

export type SheetValue = string | number | null;

export interface SheetColumn<Row> {
  title: string;
  /** In characters. */
  width?: number;
  /** Its values are `YYYY-MM-DD` or `YYYY-MM-DD HH:mm`, which a workbook stores as dates. */
  holds?: keyof typeof DATE_FORMATS;
  value: (row: Row) => SheetValue;
}

export interface SheetContent<Row> {
  /** The file's name, without its extension. */
  fileName: string;
  /** The workbook's tab. */
  title: string;
  columns: readonly SheetColumn<Row>[];
  /** The rows, some hundreds at a time. */
  batches: Iterable<Row[]> | AsyncIterable<Row[]>;
}

export const yesOrNo = (fact: boolean): string => (fact ? 'Yes' : 'No');

const DATE_FORMATS = { dates: 'yyyy-mm-dd', times: 'yyyy-mm-dd hh:mm' };
const USUAL_WIDTH = 16;
// Without it, Excel reads a CSV file in the computer's own code page.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r]/;
// Some spreadsheets also split at semicolons and tabs.
const NEEDS_QUOTES = /[",;\t\r\n]/;

const quoted = (text: string): string => `"${text.replaceAll('"', '""')}"`;

/** Not Papa Parse's writer, which would take a third of a long export's time. */
function csvCell(value: SheetValue): string {
  if (typeof value !== 'string') return String(value ?? '');
  if (FORMULA_START.test(value)) return quoted(`'${value}`);
  return NEEDS_QUOTES.test(value) ? quoted(value) : value;
}

async function* csvChunks<Row>({ columns, batches }: SheetContent<Row>): AsyncGenerator<string> {
  const line = (row: Row): string => `${columns.map(({ value }) => csvCell(value(row))).join()}\r\n`;
  yield `${BYTE_ORDER_MARK}${columns.map(({ title }) => csvCell(title)).join()}\r\n`;
  for await (const rows of batches) yield rows.map(line).join('');
}

/** A string is stored as a text cell, which a spreadsheet never evaluates. */
function workbookCell<Row>(row: Row, { value, holds }: SheetColumn<Row>): Cell {
  const cell = value(row);
  if (!holds || typeof cell !== 'string') return cell;
  // A workbook's dates have no zone, and the library writes their UTC fields.
  const [date, time = '00:00'] = cell.split(' ');
  return { value: new Date(`${date}T${time}Z`), format: DATE_FORMATS[holds] };
}

async function workbook<Row>({ title, columns, batches }: SheetContent<Row>): Promise<Buffer> {
  const { default: writeWorkbook } = await import('write-excel-file/universal');
  const lines: WorkbookRow[] = [columns.map((column) => ({ value: column.title, fontWeight: 'bold' }))];
  for await (const rows of batches)
    for (const row of rows) lines.push(columns.map((column) => workbookCell(row, column)));
  const file = writeWorkbook(lines, {
    sheet: title,
    stickyRowsCount: 1,
    columns: columns.map(({ width = USUAL_WIDTH }) => ({ width })),
  });
  return Buffer.from(await file.toArrayBuffer());
}

/** Rows as a file in which users' text stays text. CSV streams; a workbook is built in memory. */
export async function sheetDownload<Row>(format: SheetFormat, content: SheetContent<Row>): Promise<Download> {
  const body =
    format === 'csv' ? Readable.from(csvChunks(content), { objectMode: false }) : await workbook(content);
  return new Download({ type: format, name: `${content.fileName}.${format}`, body });
}
