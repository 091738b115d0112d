import { sumOf } from '@tierwalk/domain';
import { BODY } from './theme';

// A document is laid out whole before it is drawn, so that the first page can cite the others' numbers.

export type Pen = PDFKit.PDFDocument;

/** What a page never breaks inside: a line of text, a strip of photos, a chart. */
export interface Line {
  height: number;
  lacksGlyphs?: boolean;
  draw: (pen: Pen, x: number, y: number) => void;
}

interface Cell {
  x: number;
  lines: Line[];
}

export interface RowOptions {
  /** Above and below its cells. */
  padding?: number;
  /** Left out at the top of a page. */
  spaceBefore?: number;
  /** Painted under its cells. */
  ground?: (pen: Pen, x: number, y: number, height: number) => void;
  keepWithNext?: boolean;
  /** Repeated above it when it opens a page. */
  header?: Row;
  /** The section that it begins, for the bookmarks and the contents. */
  section?: string;
  startsPage?: boolean;
}

export interface Row extends RowOptions {
  cells: Cell[];
}

export type Page = { row: Row; y: number }[];

/** A taller row, or run of rows that keep together, would leave too much of a page empty. */
const TALLEST_UNBROKEN = BODY.height / 3;

export function heightOf({ cells, padding = 0 }: Row): number {
  return 2 * padding + Math.max(0, ...cells.map(({ lines }) => sumOf(lines, ({ height }) => height)));
}

/** How many of some lines fit in one piece: at least one. */
function fitting(lines: Line[]): number {
  let used = 0;
  return Math.max(1, lines.filter(({ height }) => (used += height) <= TALLEST_UNBROKEN).length);
}

/** Cuts a very tall row into pieces between which a page may break. */
function pieces(row: Row): Row[] {
  if (row.cells.every(({ lines }) => fitting(lines) >= lines.length)) return [row];
  const { ground, header } = row;
  const head = row.cells.map(({ x, lines }) => ({ x, lines: lines.slice(0, fitting(lines)) }));
  const rest = row.cells.map(({ x, lines }) => ({ x, lines: lines.slice(fitting(lines)) }));
  return [{ ...row, cells: head }, ...pieces({ ground, header, cells: rest })];
}

const roomFor = (rows: Row[]): number => sumOf(rows, (row) => (row.spaceBefore ?? 0) + heightOf(row));

function* unbrokenRuns(rows: Iterable<Row>): Generator<Row[]> {
  const run: Row[] = [];
  for (const row of rows) {
    for (const piece of pieces(row)) {
      run.push(piece);
      if (!piece.keepWithNext || roomFor(run) > TALLEST_UNBROKEN) yield run.splice(0);
    }
  }
  yield run;
}

export function* paginate(rows: Iterable<Row>): Generator<Page> {
  const page: Page = [];
  let used = 0;
  const place = (row: Row): void => {
    const y = page.length > 0 ? used + (row.spaceBefore ?? 0) : 0;
    page.push({ row, y });
    used = y + heightOf(row);
  };
  for (const run of unbrokenRuns(rows)) {
    if (page.length > 0 && (run[0]?.startsPage || used + roomFor(run) > BODY.height)) {
      yield page.splice(0);
      if (run[0]?.header) place(run[0].header);
    }
    run.forEach(place);
  }
  yield page;
}
