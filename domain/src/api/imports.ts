import * as yup from 'yup';
import { LIMITS } from '../limits';
import { QUESTION_FIELDS, QUESTION_LABELS } from '../rules/questions';
import { LAYERS, SEVERITIES } from '../vocabulary';
import { field } from './fields';
import type { QuestionField, QuestionInput } from './questions';

export const SHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

export const IMPORT_TOO_LARGE = 'This file is over 5 MB. Remove its pictures and other sheets, or split it.';

/** What a column can hold. `limits` is Min and Max in one cell. `id` ties a row of the bank's own export to its question. */
export type ImportField = QuestionField | 'limits' | 'id';
export const IMPORT_FIELDS: ImportField[] = [...QUESTION_FIELDS, 'limits', 'id'];
export const IMPORT_LABELS: Record<ImportField, string> = {
  ...QUESTION_LABELS,
  limits: 'Min and Max',
  id: 'Tierwalk ID',
};

const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** For what a row leaves blank. Areas, layers and teams chosen here are also added to a question already in the bank. */
const importDefaults = yup.object({
  answerType: field.choice(['yes_no', 'pass_fail'] as const),
  severity: field.choice(SEVERITIES),
  layers: field.choices(LAYERS).min(1, 'Choose at least one layer'),
  areaIds: field.ids().min(1, 'Choose at least one area'),
  alertTeamIds: field.ids(),
});
export type ImportDefaults = yup.InferType<typeof importDefaults>;

const lines = field.list(yup.number().integer().required(), LIMITS.importRows);

const importOptions = yup.object({
  sheet: yup.string().max(LIMITS.name),
  /** What each column holds, from the left; null leaves it out. */
  columns: field.sequence(field.choice(IMPORT_FIELDS).defined().nullable(), LIMITS.importColumns),
  /** Settles numbers such as 1,234. */
  decimalMark: field.choice(DECIMAL_MARKS),
  defaults: importDefaults,
  /** Lines whose expected answer is turned round. */
  flip: lines,
  /** Lines to leave out. */
  skip: lines,
});
export type ImportOptions = yup.InferType<typeof importOptions>;

/** Unlike yup's own `json()`, drops keys such as `constructor`, which yup would take for fields of its schema. */
function fromJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text), (key, value: unknown) => (key in Object.prototype ? undefined : value));
  } catch {
    return text;
  }
}

/** The form beside the file: `options` is JSON. */
export const importInput = yup.object({ options: importOptions.transform(fromJson) });

export interface ImportRow {
  /** The row's number, as a spreadsheet shows it. */
  line: number;
  question: QuestionInput;
  problems: string[];
  /** How it differs from the bank's question. Null when it is new. */
  changes: QuestionField[] | null;
}

export interface ImportColumn {
  title: string;
  example: string;
  field: ImportField | null;
}

export interface ImportPreview {
  rows: ImportRow[];
  sheets: string[];
  sheet: string;
  columns: ImportColumn[];
  /** Some number can be read in two ways, so `decimalMark` matters. */
  asksDecimalMark: boolean;
}
