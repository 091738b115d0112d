import {
  IMPORT_LABELS,
  type ImportColumn,
  type ImportField,
  type ImportOptions,
  LIMITS,
} from '@tierwalk/domain';
import { findHeader, matchColumns, withSubtitles } from './columns';
import { withLayersJoined } from './layerTicks';
import {
  type Cell,
  oneLine,
  type Sheet,
  type SheetRow,
  spellings,
  tooManyRows,
  unreadableFile,
  wordKey,
} from './sheet';

/** A row of the table, by field. A field without a column is absent. */
export interface Entry {
  line: number;
  cells: Partial<Record<ImportField, Cell>>;
  /** It has more cells than the header, so some may stand in the wrong column. */
  overflows: boolean;
}

interface Table {
  sheet: string;
  columns: ImportColumn[];
  entries: Entry[];
}

const footerWord = spellings({
  footer:
    'total, totals, grand total, subtotal, sum, score, total score, signature, auditor, auditor signature, date, comments, notes, remarks',
});

/** The sheet with the best header and, among equals, the most text. */
function likeliest(sheets: Sheet[]): Sheet | undefined {
  return sheets
    .map((sheet) => ({
      sheet,
      score: findHeader(sheet.rows)?.score ?? 0,
      size: sheet.rows.reduce((sum, { cells }) => sum + cells.join('').length, 0),
    }))
    .sort((a, b) => b.score - a.score || b.size - a.size)[0]?.sheet;
}

/** A merged category stands in its first row only. Where neighbours repeat theirs, as in our export, a blank means none. */
function fillCategoriesDown(entries: Entry[]): void {
  const namesEach = entries.some(
    ({ cells }, place) =>
      'id' in cells || (cells.category && cells.category === entries[place - 1]?.cells.category),
  );
  if (namesEach) return;
  let category: Cell = '';
  for (const { cells } of entries) if ('category' in cells) category = cells.category ||= category;
}

function isQuestion({ cells: { text = '', category, ...rest } }: Entry): boolean {
  return wordKey(text) && !rest.id ? !footerWord(text) : Object.values(rest).some((cell) => wordKey(cell));
}

function entriesOf(rows: SheetRow[], columns: ImportColumn[], headerWidth: number): Entry[] {
  // In a list numbered with tabs, a line without a number is a question too.
  const cellAt = (cells: Cell[], column: number): Cell =>
    cells[cells.length === 1 && !columns[0]?.field && columns[column]?.field === 'text' ? 0 : column] ?? '';
  const entries = rows.map(({ line, cells }) => ({
    line,
    cells: Object.fromEntries(
      columns.flatMap(({ field }, column) => (field ? [[field, cellAt(cells, column)]] : [])),
    ),
    overflows: cells.slice(headerWidth).some((cell) => cell !== ''),
  }));
  fillCategoriesDown(entries);
  return entries.filter(isQuestion);
}

function checkColumns(columns: ImportColumn[]): void {
  const fields = columns.flatMap(({ field }) => field ?? []);
  const twice = fields.find((field, place) => fields.indexOf(field) < place);
  if (twice) throw unreadableFile(`Two columns are matched to ${IMPORT_LABELS[twice]}. Choose one.`);
  if (!fields.includes('text'))
    throw unreadableFile('No column holds the questions. Give their column the title “Question”.');
}

const noQuestions = (): Error =>
  unreadableFile(
    'No questions were found: the sheet is empty, or has only a header. Put one question in each row.',
  );

/** Finds the sheet, its header and its columns, unless the admin has chosen them. */
export function findTable(sheets: Sheet[], options: ImportOptions): Table {
  const sheet = sheets.find(({ name }) => name === options.sheet) ?? likeliest(sheets);
  if (!sheet) throw noQuestions();
  if (options.sheet && options.sheet !== sheet.name)
    throw unreadableFile(`This file has no sheet named “${options.sheet}”.`);

  const top = findHeader(sheet.rows)?.row;
  const header = top && withSubtitles(top, sheet.rows);
  // A printed form repeats its header on each page.
  const below = sheet.rows.filter(
    ({ line, cells }) => !header || (line > header.line && cells.join() !== top.cells.join()),
  );
  if (below.length === 0) throw noQuestions();
  if (below.length > LIMITS.importRows) throw tooManyRows();

  const width = header?.cells.length ?? Math.max(...below.map(({ cells }) => cells.length));
  const { titles, rows } = withLayersJoined(header?.cells ?? Array<Cell>(width).fill(''), below);
  const fields = options.columns ?? matchColumns(titles, rows);
  const columns = titles.map((title, column) => ({
    title: oneLine(title).slice(0, LIMITS.name) || `Column ${column + 1}`,
    example: oneLine(rows.find(({ cells }) => (cells[column] ?? '') !== '')?.cells[column] ?? '').slice(
      0,
      LIMITS.name,
    ),
    field: fields[column] ?? null,
  }));
  checkColumns(columns);

  const entries = entriesOf(rows, columns, width);
  if (entries.length === 0) throw noQuestions();
  return { sheet: sheet.name, columns, entries };
}
