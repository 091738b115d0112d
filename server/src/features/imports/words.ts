import { type AnswerType, type Choice, type Layer, LAYERS, type Severity } from '@tierwalk/domain';
import { type Cell, spellings } from './sheet';

export const answerTypeOf = spellings<AnswerType>({
  yes_no: 'yes/no, y/n, yes or no, boolean, bool, true/false, sí/no, ja/nein',
  pass_fail: 'pass/fail, p/f, pass or fail, ok/nok, ok/ng, ok/not ok, go/no go, good/bad, io/nio',
  number:
    'number, numeric, numerical, num, value, measurement, measure, reading, range, decimal, integer, variable',
});

export const choiceOf = spellings<Choice>({
  yes: 'yes, y, true, sí, ja',
  no: 'no, n, false, nein',
  pass: 'pass, p, ok, go, good, io',
  fail: 'fail, nok, ng, not ok, no go, nio',
});

export const severityOf = spellings<Severity>({
  low: 'low, l, minor, baja, niedrig',
  medium: 'medium, m, med, mid, moderate, media, mittel',
  high: 'high, h, major, alta, hoch',
  critical: 'critical, crit, crítica, kritisch',
});

const allWord = spellings({
  all: 'all, any, every, all layers, all levels, all areas, all lines, plant-wide',
});
export const meansAll = (cell: Cell): boolean => allWord(cell) !== undefined;

const flagWord = spellings({
  on: 'yes, y, true, 1, x, on, active, sí, ja',
  off: 'no, n, false, 0, off, inactive, nein',
});

export function flagOf(cell: Cell): boolean | undefined {
  if (/^[✓✔☑✅●•]/.test(String(cell))) return true;
  if (isDash(cell)) return false;
  const word = flagWord(cell);
  return word && word === 'on';
}

/** How people write "nothing here". */
export const isDash = (cell: Cell): boolean => /^[-–—]+$/.test(String(cell));

/** "L1 L2", "1, 2", "Layer 1 and 3", "L1-L3", "All". */
export function layersOf(cell: Cell): Layer[] | undefined {
  const digits = String(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/layers?|levels?|tiers?|and|[l\s,;/&+|.]/g, '')
    .replace(/1(-|–|to)3/, '123')
    .replace(/(?<=\d)(-|–|to)(?=\d)/g, '');
  if (meansAll(cell)) return [...LAYERS];
  return /^[123]+$/.test(digits) ? LAYERS.filter((layer) => digits.includes(layer.slice(1))) : undefined;
}
