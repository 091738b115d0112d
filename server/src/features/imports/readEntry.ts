import {
  BLANK_QUESTION,
  type Question,
  QUESTION_FIELDS,
  type QuestionField,
  type QuestionInput,
} from '@tierwalk/domain';
import { exportedCell } from '../questions/exportBank';
import type { PlantNames } from '../questions/queries';
import { type CellReaders, Unread } from './cells';
import { withLimitsSplit } from './limits';
import { type Cell, visibleText } from './sheet';
import type { Entry } from './table';
import { isDash } from './words';

/** What a row says of its question. */
export interface Statement {
  line: number;
  given: Partial<QuestionInput>;
  problems: string[];
  /** The bank's question that the row was exported from. */
  source: Question | undefined;
}

const GARBLED = /\uFFFD|Ã[\u00A0-\u00BF]|Â[°±µ¿¡]|â€/;

/** Only in the bank's own export does an emptied cell empty its field. Elsewhere a blank says nothing. */
const mayBeEmptied = (field: QuestionField): boolean =>
  field === 'alertTeamIds' || BLANK_QUESTION[field] === null || BLANK_QUESTION[field] === false;

function isAsExported(cell: Cell, source: Question, field: QuestionField, names: PlantNames): boolean {
  return String(cell) === visibleText(String(exportedCell(source, field, names) ?? ''));
}

export function readEntry(
  { line, cells: written, overflows }: Entry,
  source: Question | undefined,
  readers: CellReaders,
  names: PlantNames,
): Statement {
  const cells = withLimitsSplit(written);
  const given: Partial<Record<QuestionField, unknown>> = {};
  const problems: string[] = [];
  if (overflows)
    problems.push(
      'This row has more cells than the header. Put quotation marks around text that holds a separator',
    );
  if (cells.text === '') problems.push('The question’s text is missing');
  if (cells.limits !== undefined)
    problems.push(new Unread(cells.limits, 'is not a range. Write it like 5.5–6.5, 6 ± 0.5 or ≤ 40').problem);
  if (Object.values(cells).some((cell) => GARBLED.test(String(cell))) && !source)
    problems.push(
      'Some letters were garbled by a wrong encoding. Type them again, and save as “CSV UTF-8” or .xlsx',
    );

  for (const field of QUESTION_FIELDS) {
    const cell = cells[field];
    if (cell === undefined || (source && isAsExported(cell, source, field, names))) continue;
    if (cell === '' || isDash(cell)) {
      if (source && mayBeEmptied(field)) given[field] = BLANK_QUESTION[field];
      continue;
    }
    const value = readers[field](cell);
    if (value instanceof Unread) problems.push(value.problem);
    else given[field] = value;
  }
  return { line, given: given as Partial<QuestionInput>, problems, source };
}
