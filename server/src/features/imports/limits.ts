import { LIMITS, readDecimal } from '@tierwalk/domain';
import { isAmbiguous } from './cells';
import { type Cell, oneLine } from './sheet';
import type { Entry } from './table';
import { isDash } from './words';

type Cells = Entry['cells'];
type Limits = Partial<Record<'min' | 'max' | 'unit', string>>;

const NUMBER = String.raw`[+\-−]?\d+(?:[.,]\d+)*`;
const UNIT = String.raw`[\p{L}°%][\p{L}°/·²³]*`;

/** The first number may carry a unit only if the second has the same, so that "1e-3" is no range. */
const pair = (first: string, between: string, second: string): string =>
  String.raw`(?=.*?(?<unit>${UNIT})?$)(?<${first}>${NUMBER}) ?(?:\k<unit>)? ?(?:${between}) ?(?<${second}>${NUMBER}) ?\k<unit>`;
const single = (lead: string, bound: string): string =>
  `(?:${lead}) ?(?<${bound}>${NUMBER}) ?(?<unit>${UNIT})?`;

// "<" and ">" are left out, because a question's bounds are inclusive.
const SPELLINGS = [
  pair('min', String.raw`[-–—~…]|\.{2,3}|to|bis`, 'max'),
  pair('nominal', String.raw`±|\+/?-`, 'tolerance'),
  single(String.raw`≥|>=|min\.?|at least`, 'min'),
  single(String.raw`≤|<=|max\.?|at most`, 'max'),
].map((spelling) => new RegExp(`^${spelling}$`, 'iu'));

function around(nominal: string, tolerance: string): Record<'min' | 'max', number> | undefined {
  const [middle, reach] = [nominal, tolerance].map((typed) => !isAmbiguous(typed) && readDecimal(typed));
  if (!middle || !reach) return undefined;
  // Rounding to the places typed takes away what the float's arithmetic adds.
  const places = Math.max(...[middle, reach].map((digits) => digits.split('.')[1]?.length ?? 0));
  const bound = (sign: number): number => Number((Number(middle) + sign * Number(reach)).toFixed(places));
  return { min: bound(-1), max: bound(1) };
}

/** "5.5–6.5 bar", "-25 to -18", "6 ± 0.5" or "≤ 40". */
function limitsIn(cell: Cell | undefined): Cells | undefined {
  if (typeof cell !== 'string' || cell.length > LIMITS.name) return undefined;
  const parts = SPELLINGS.map((spelling) => spelling.exec(oneLine(cell))).find(Boolean)?.groups;
  if (!parts) return undefined;
  const { nominal, tolerance = '', ...limits } = parts;
  const bounds = nominal ? around(nominal, tolerance) : {};
  return bounds && { ...(limits as Limits), ...bounds };
}

const isFilled = (cell: Cell = ''): boolean => cell !== '' && !isDash(cell) && !/^n\/a$/i.test(String(cell));

/** Moves limits that were written in one cell to Min, Max and Unit. What stays in `limits` could not be read. */
export function withLimitsSplit({ limits, ...others }: Cells): Cells {
  const hasOwnBounds = isFilled(others.min) || isFilled(others.max);
  const cells: Cells = { ...others, ...(!hasOwnBounds && isFilled(limits) && { limits }) };
  const field = (['min', 'limits', 'expected'] as const).find((name) => isFilled(cells[name]));
  const split = field && !isFilled(cells.max) && limitsIn(cells[field]);
  if (!split) return cells;
  return { ...cells, [field]: undefined, ...split, unit: isFilled(cells.unit) ? cells.unit : split.unit };
}
