import {
  changedList,
  expectedFor,
  type ImportDefaults,
  parseInput,
  QUESTION_LABELS,
  type QuestionField,
  type QuestionInput,
  questionInput,
  Refusal,
} from '@tierwalk/domain';

type Given = Partial<QuestionInput>;

const hasBounds = ({ min, max }: Given): boolean => typeof min === 'number' || typeof max === 'number';

function impliedType(given: Given): QuestionInput['answerType'] | undefined {
  if (hasBounds(given)) return 'number';
  if (!given.expected) return undefined;
  return given.expected === 'yes' || given.expected === 'no' ? 'yes_no' : 'pass_fail';
}

/** A question from the bank, also asked wherever this import's questions are to be. */
export function extended(question: QuestionInput, defaults: ImportDefaults): QuestionInput {
  return {
    ...question,
    areaIds: changedList(question.areaIds, 'add', defaults.areaIds),
    layers: changedList(question.layers, 'add', defaults.layers),
    alertTeamIds: changedList(question.alertTeamIds, 'add', defaults.alertTeamIds),
  };
}

/** What a row says, laid over the bank's question or the defaults. */
export function compose(base: QuestionInput, given: Given): QuestionInput {
  const answerType = given.answerType ?? impliedType(given) ?? base.answerType;
  return {
    ...base,
    ...given,
    answerType,
    expected: expectedFor(answerType, given.expected ?? base.expected),
    ...(answerType !== 'number' && { min: null, max: null, unit: null }),
  };
}

// These lists come from the plant's own rows, and checking each id of each row would take most of an import's time.
const rowRules = questionInput.omit(['areaIds', 'alertTeamIds']);

/** The editor's rules, as sentences that stand without a field beside them. */
export function brokenRules(question: QuestionInput, given: Given): string[] {
  if (hasBounds(given) && question.answerType !== 'number')
    return ['Min and Max go only with the answer type Number'];
  try {
    parseInput(rowRules, question);
    return [];
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return Object.entries(error.fields ?? {}).map(([field, problem]) => {
      const label = QUESTION_LABELS[field as QuestionField];
      return problem.includes(label) ? problem : `${label}: ${problem}`;
    });
  }
}
