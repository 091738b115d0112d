import {
  type DecimalMark,
  isPlantDate,
  LIMITS,
  type QuestionField,
  type QuestionInput,
  readDecimal,
  unique,
} from '@tierwalk/domain';
import type { Named, PlantNames } from '../questions/queries';
import { type Cell, oneLine, textKey } from './sheet';
import { answerTypeOf, choiceOf, flagOf, layersOf, meansAll, severityOf } from './words';

/** A cell that cannot be read, with the sentence that says why. */
export class Unread {
  readonly problem: string;

  constructor(cell: Cell, why: string) {
    this.problem = `"${oneLine(cell).slice(0, 80)}" ${why}`;
  }
}

export type CellReaders = { [Field in QuestionField]: (cell: Cell) => QuestionInput[Field] | Unread };

const LIST_MARKER =
  /^(?:(?:\(?\d{1,4}(?:\.\d{1,3})*[.)]|[a-z]\)|[-–—*]|\[ ?\]) |\d{1,4}[.)](?=\p{L})|[•·▪◦●☐□\uF0B7] ?)/u;

const narrow = (cell: Cell): string => String(cell).replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));

const numeral = (cell: Cell): string => narrow(cell).replace(/ ?%$/, '');

/** "1,234" is over a thousand in Detroit, and a little over one in Stuttgart. */
export const isAmbiguous = (cell: Cell | undefined): boolean =>
  typeof cell === 'string' && /^[+\-−]?[1-9]\d{0,2}[.,]\d{3}$/.test(numeral(cell));

/** Thousands set apart by one mark, with perhaps a fraction after another. */
const GROUPED = /^[+\-−]?[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

function readNumber(cell: Cell, decimalMark: DecimalMark | undefined): number | Unread {
  if (typeof cell === 'number') return cell;
  const [, typed = '', exponent = ''] = /^(.*?)(e[+-]?\d{1,2})?$/is.exec(numeral(cell)) ?? [];
  const groupMark = exponent ? undefined : GROUPED.exec(typed)?.[1];
  const asGrouped = groupMark ? readDecimal(typed.replaceAll(groupMark, '')) : null;
  const asFraction = readDecimal(typed);
  if (isAmbiguous(cell)) {
    if (!decimalMark)
      return new Unread(cell, `could mean ${asGrouped} or ${asFraction}. Choose the file’s decimal mark`);
    return Number(groupMark === (decimalMark === 'point' ? '.' : ',') ? asFraction : asGrouped);
  }
  const digits = asGrouped ?? asFraction;
  return digits === null
    ? new Unread(cell, 'is not a number. Write it like 9.5 or -20')
    : Number(digits + exponent);
}

function readDate(cell: Cell): string | Unread {
  const date = narrow(cell)
    .replace(/[./]/g, '-')
    .replace(/\b\d\b/g, '0$&');
  return isPlantDate(date) ? date : new Unread(cell, 'is not a date written as YYYY-MM-DD');
}

/** Reads a list of names as their ids. A name may itself hold a comma, so the finer cuts are tried last. */
function namesReader(known: Named[], kind: string): (cell: Cell) => string[] | Unread {
  const ids = new Map(known.map(({ id, name }) => [textKey(name), id]));
  const read = (text: string, [cut, ...finer]: RegExp[]): string[] | Unread => {
    const id = text.length <= 2 * LIMITS.name && ids.get(textKey(text));
    if (id) return [id];
    if (!cut) return new Unread(text.trim(), `is not ${kind} of this plant`);
    const found: string[] = [];
    for (const part of unique(text.split(cut)).filter((name) => name.trim())) {
      const named = read(part, finer);
      if (named instanceof Unread) return named;
      found.push(...named);
    }
    return found.length > 0 ? unique(found) : read(text, []);
  };
  return (cell) => {
    const named = read(String(cell), [/[;\n|]/, /,/, /\//]);
    return named instanceof Unread && meansAll(cell) ? known.map(({ id }) => id) : named;
  };
}

const word =
  <Value>(valueOf: (cell: Cell) => Value | undefined, kind: string) =>
  (cell: Cell): Value | Unread =>
    valueOf(cell) ?? new Unread(cell, `is not ${kind}`);

export function cellReaders({ areas, teams }: PlantNames, decimalMark: DecimalMark | undefined): CellReaders {
  const bound = (cell: Cell): number | Unread => readNumber(cell, decimalMark);
  const flag = word(flagOf, 'yes or no');
  return {
    text: (cell) => oneLine(cell).replace(LIST_MARKER, ''),
    category: oneLine,
    answerType: word(answerTypeOf, 'an answer type. Use yes/no, pass/fail or number'),
    expected: word(
      choiceOf,
      'an expected answer. Use yes, no, pass or fail, or put limits under Min and Max',
    ),
    min: bound,
    max: bound,
    unit: oneLine,
    severity: word(severityOf, 'a severity'),
    layers: word(layersOf, 'a layer. Use L1, L2, L3 or All'),
    areaIds: namesReader(areas, 'an area'),
    alertTeamIds: namesReader(teams, 'a team'),
    guidance: String,
    reactionPlan: String,
    allowNa: flag,
    alwaysAsk: flag,
    alwaysAskUntil: readDate,
    reference: oneLine,
    active: flag,
  };
}
