import * as yup from 'yup';
import { LIMITS } from '../limits';
import { readDecimal } from '../rules/decimals';
import type { Instant } from '../time/instants';
import { ANSWER_TYPES, type AnswerType, type Choice, CHOICES, LAYERS, SEVERITIES } from '../vocabulary';
import { field } from './fields';
import { type Page, pageQuery } from './paging';

const LARGEST_BOUND = 1e12;

/** Clears a field that the question's answer type has no use for. */
const unused = <S extends yup.AnySchema>(schema: S): S => schema.transform(() => null);
const forNumbers = <S extends yup.AnySchema>([answerType]: unknown[], schema: S): S =>
  answerType === 'number' ? schema : unused(schema);

const bound = yup
  .number()
  .transform((cast: unknown, typed: unknown) => {
    if (typeof typed !== 'string') return cast;
    return typed.trim() === '' ? null : Number(readDecimal(typed) ?? NaN);
  })
  .typeError('Enter a number, like 9.5')
  .min(-LARGEST_BOUND)
  .max(LARGEST_BOUND)
  .nullable()
  .default(null)
  .when('answerType', forNumbers);

export const questionInput = yup.object({
  text: field.text(LIMITS.questionText).required('Write the question'),
  answerType: field.choice(ANSWER_TYPES).required(),
  expected: yup
    .string<Choice>()
    .nullable()
    .default(null)
    .when('answerType', ([answerType]: AnswerType[], schema) =>
      answerType === 'yes_no' || answerType === 'pass_fail'
        ? schema.oneOf(CHOICES[answerType]).required('Choose the expected answer')
        : unused(schema),
    ),
  min: bound
    .test(
      'some',
      'Set Min, Max or both',
      (min, { parent }) => parent.answerType !== 'number' || min !== null || parent.max !== null,
    )
    .test(
      'order',
      'Min is above Max',
      (min, { parent }) => min === null || parent.max === null || !(min > parent.max),
    ),
  max: bound,
  unit: field.optionalText(20).when('answerType', forNumbers),
  severity: field.choice(SEVERITIES).required(),
  alertTeamIds: field.ids().default([]),
  areaIds: field.ids().min(1, 'Choose at least one area').required(),
  layers: field.choices(LAYERS).min(1, 'Choose at least one layer').required(),
  active: yup.boolean().default(true),
  category: field.optionalText(LIMITS.name),
  /** "What to look for". */
  guidance: field.optionalText(1000),
  reactionPlan: field.optionalText(1000),
  allowNa: yup.boolean().default(false),
  alwaysAsk: yup.boolean().default(false),
  /** The last plant date on which it is always asked. */
  alwaysAskUntil: field.date().nullable().default(null),
  /** Why it is always asked, such as a complaint number. */
  reference: field.optionalText(LIMITS.name),
});
export type QuestionInput = yup.InferType<typeof questionInput>;

export interface Question extends QuestionInput {
  id: string;
  plantId: string;
  version: number;
}

export type QuestionField = keyof QuestionInput;

export interface QuestionVersion extends Question {
  createdAt: Instant;
  createdByName: string;
}

const DETAILS = [
  'unit',
  'category',
  'guidance',
  'reactionPlan',
  'allowNa',
  'alwaysAsk',
  'alwaysAskUntil',
  'reference',
] as const;
const mayBeLeftOut = (name: QuestionField): yup.Schema =>
  (questionInput.fields[name] as yup.Schema).optional().default(undefined);

/** A detail that an edit leaves out keeps its value, so a client that does not know of it cannot erase it. */
export const questionEdit = questionInput.shape({
  ...Object.fromEntries(DETAILS.map((name) => [name, mayBeLeftOut(name)])),
  version: yup.number().integer().min(1).required(),
});
export type QuestionEdit = QuestionInput & Pick<Question, 'version'>;

export const questionsQuery = pageQuery.shape({
  layer: field.choice(LAYERS),
  area: field.id(),
  active: yup.boolean(),
  q: field.text(LIMITS.search),
});
export type QuestionsQuery = yup.InferType<typeof questionsQuery>;
export type QuestionFilters = Omit<QuestionsQuery, 'cursor' | 'limit'>;

export interface QuestionPage extends Page<Question> {
  /** How many match, on all pages together. */
  total: number;
}

const LIST_CHANGES = ['add', 'remove', 'replace'] as const;
export type ListChange = (typeof LIST_CHANGES)[number];

export const bulkQuestionChange = yup.object({
  ids: field.ids(LIMITS.importRows).min(1, 'Choose at least one question').required(),
  /** What the lists below do to each question's own. */
  mode: field.choice(LIST_CHANGES).default('replace'),
  areaIds: field.ids(),
  layers: field.choices(LAYERS),
  alertTeamIds: field.ids(),
  active: yup.boolean(),
});
export type BulkQuestionChange = yup.InferType<typeof bulkQuestionChange>;

/** What a change to many questions did to the bank. */
export interface BankTally {
  created: number;
  updated: number;
  unchanged: number;
}

export type StarterQuestion = Omit<QuestionInput, 'areaIds' | 'alertTeamIds'>;

export interface StarterOffer extends StarterQuestion {
  inBank: boolean;
}

export const starterSetInput = yup.object({
  /** The texts of the questions to add. Left out, all are added. */
  texts: field
    .list(field.text(LIMITS.questionText).required(), LIMITS.ids)
    .min(1, 'Choose at least one question'),
  /** Left out, they are asked in every area. */
  areaIds: field.ids().min(1, 'Choose at least one area'),
});
export type StarterSetInput = yup.InferType<typeof starterSetInput>;
