import { changedFields, groupBy, type Question, type QuestionInput } from '@tierwalk/domain';
import { compose } from './compose';
import type { Statement } from './readEntry';
import { textKey } from './sheet';

const overlap = <T>(a: T[] | undefined, b: T[] | undefined): boolean =>
  !a || !b || a.some((item) => b.includes(item));

/** The same words are another question in another category, area or layer, as with a pressure that differs by press. */
function isRepeat(a: Partial<QuestionInput>, b: Partial<QuestionInput>): boolean {
  return a.category === b.category && overlap(a.areaIds, b.areaIds) && overlap(a.layers, b.layers);
}

const byText = (statements: Statement[]): Map<string, Statement[]> =>
  groupBy(
    statements.filter(({ source, problems }) => !source && problems.length === 0),
    ({ given }) => textKey(given.text ?? ''),
  );

export function flagRepeats(statements: Statement[]): void {
  const sameSource = groupBy(
    statements.filter(({ source }) => source),
    ({ source }) => source,
  );
  for (const [first, ...copies] of sameSource.values())
    for (const copy of copies)
      copy.problems.push(
        `Row ${first.line} has the same Tierwalk ID. Empty that cell to add this as a new question`,
      );

  for (const twins of byText(statements).values())
    for (const statement of twins) {
      const first = twins.find(({ given }) => isRepeat(given, statement.given));
      if (first && first !== statement) statement.problems.push(`Duplicate of row ${first.line}`);
    }
}

/** Pairs rows with the bank's questions, one to one: by id, then by being identical, then by text within the same areas. */
export function matchBank(statements: Statement[], bank: Question[]): Map<Statement, Question> {
  const matches = new Map(
    statements.flatMap((statement) => (statement.source ? [[statement, statement.source]] : [])),
  );
  const taken = new Set(matches.values());
  const banked = groupBy(
    bank.filter((question) => !taken.has(question)),
    ({ text }) => textKey(text),
  );
  const tests: ((question: Question, given: Partial<QuestionInput>) => boolean)[] = [
    (question, given) =>
      (given.category ?? question.category) === question.category &&
      changedFields(question, compose(question, given)).length === 0,
    (question, given) => isRepeat(question, { category: question.category, ...given }),
    (question, given) => overlap(question.areaIds, given.areaIds),
  ];

  for (const [text, twins] of byText(statements))
    for (const fits of tests)
      for (const statement of twins.filter((twin) => !matches.has(twin))) {
        const match = banked
          .get(text)
          ?.find((question) => !taken.has(question) && fits(question, statement.given));
        if (!match) continue;
        matches.set(statement, match);
        taken.add(match);
      }
  return matches;
}
