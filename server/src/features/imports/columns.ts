import { IMPORT_FIELDS, IMPORT_LABELS, type ImportField, LIMITS, unique } from '@tierwalk/domain';
import { isLayerTitle } from './layerTicks';
import { type Cell, HEADER_DEPTH, type SheetRow, startOf, wordKey } from './sheet';

/** Other titles for each field's column, the surest first. */
const TITLES: Partial<Record<ImportField, string>> = {
  text: `question text, audit question, lpa question, check item, checklist item, audit item, checkpoint, item to check,
    what to check, inspection item, verification item, pregunta, frage, text, check, item, item description, description,
    requirement, characteristic`,
  category: 'section, group, topic, element, 4m, 5m, 6m, categoría, kategorie',
  answerType: 'response type, question type, type, tipo, typ',
  expected: 'expected, expected result, expected response, expected value, correct answer, good answer',
  min: 'minimum, min value, lower limit, low limit, lower spec limit, lower, lsl, mínimo',
  max: 'maximum, max value, upper limit, high limit, upper spec limit, upper, usl, máximo',
  limits: 'min/max, limits, range, spec limits, spec range, acceptable range, allowed range',
  unit: 'uom, unit of measure, unidad, einheit',
  severity: 'severity level, criticality, risk, risk level, priority, severidad',
  layers: 'audit layer, lpa layer, level, audit level, lpa level, tier, nivel, ebene',
  areaIds: 'work area, production line, bereich, line, cell, work cell',
  alertTeamIds: 'team, alert, notify',
  guidance: 'guidance, look for, how to check, acceptance criteria, criteria, instruction, hint',
  reactionPlan: 'reaction, action if failed, action on fail, if no, plan de reacción, reaktionsplan',
  allowNa: 'n/a allowed',
  reference: 'complaint, complaint number',
  active: 'enabled, in use',
};

/** "Min (bar)" is "Min", and "Layers" is "Layer". */
const titleKey = (title: Cell): string =>
  wordKey(
    String(title)
      .slice(0, LIMITS.name)
      .replace(/\(.*\)$/, ''),
  ).replace(/s$/, '');

const KNOWN_TITLES = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    [IMPORT_LABELS[field], ...(TITLES[field]?.split(',') ?? [])].map((title, rank) => [
      titleKey(title),
      { field, rank },
    ]),
  ),
);

/** Outweighs any number of other titles. */
const NAMES_THE_QUESTION = 100;

/** Further down, a word that stands alone heads a section of the list, and the rows above it are questions too. */
const LONE_TITLE_DEPTH = 3;

function headerScore({ cells }: SheetRow): number {
  const fields = unique(cells.flatMap((cell) => KNOWN_TITLES.get(titleKey(cell))?.field ?? []));
  if (fields.includes('text'))
    return NAMES_THE_QUESTION + fields.length + cells.filter(Boolean).length / (LIMITS.importColumns + 1);
  return fields.length > 1 ? fields.length : 0;
}

/** The row that names the most fields and, among equals, the fullest: a title above it has one cell. */
export function findHeader(rows: SheetRow[]): { row: SheetRow; score: number } | undefined {
  return rows
    .slice(0, HEADER_DEPTH)
    .filter(({ cells }, place) => place < LONE_TITLE_DEPTH || cells.filter(Boolean).length > 1)
    .map((row) => ({ row, score: headerScore(row) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)[0];
}

/** A header may take two rows, as where "Limits" spans "Min" and "Max". The lower titles then count. */
export function withSubtitles(header: SheetRow, rows: SheetRow[]): SheetRow {
  const next = rows.find(({ line }) => line === header.line + 1);
  const holdsQuestion = header.cells.some(
    (title, column) => KNOWN_TITLES.get(titleKey(title))?.field === 'text' && next?.cells[column],
  );
  const subtitles =
    next?.cells.filter((cell) => KNOWN_TITLES.has(titleKey(cell)) || isLayerTitle(cell)) ?? [];
  if (!next || holdsQuestion || subtitles.length < 2) return header;
  return { line: next.line, cells: header.cells.map((title, column) => next.cells[column] || title) };
}

const lettersIn = (rows: SheetRow[], column: number): number =>
  rows.reduce((sum, { cells }) => sum + startOf(cells[column]).replace(/\P{L}/gu, '').length, 0);

/** A column headed "Item" may hold only "1.1" or "Q7". */
const LETTERS_IN_A_CODE = 2;

function holdsWords(rows: SheetRow[], column: number): boolean {
  return lettersIn(rows, column) > LETTERS_IN_A_CODE * rows.filter(({ cells }) => cells[column]).length;
}

/** Matches by title. If no title names the question, it is the wordiest column that is left. */
export function matchColumns(titles: Cell[], rows: SheetRow[]): (ImportField | null)[] {
  const fields: (ImportField | null)[] = titles.map(() => null);
  const named = titles
    .flatMap((title, column) => {
      const known = KNOWN_TITLES.get(titleKey(title));
      return known ? { ...known, column } : [];
    })
    .sort((a, b) => a.rank - b.rank);
  for (const { field, column } of named) {
    const numbersTheRows = titleKey(titles[column] ?? '') === 'line' && lettersIn(rows, column) === 0;
    if (field !== 'text' && !numbersTheRows && !fields.includes(field)) fields[column] = field;
  }

  const titled = named.filter(({ field }) => field === 'text').map(({ column }) => column);
  const left = [...titles.keys()]
    .filter((column) => !fields[column])
    .map((column) => ({ column, letters: lettersIn(rows, column) }));
  const wordiest = left.sort((a, b) => b.letters - a.letters).map(({ column }) => column);
  const question = [...titled, ...wordiest].find((column) => holdsWords(rows, column)) ?? titled[0];
  if (question !== undefined) fields[question] = 'text';
  return fields;
}
