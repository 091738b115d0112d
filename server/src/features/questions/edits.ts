import { randomUUID } from 'node:crypto';
import {
  type BankTally,
  type BulkQuestionChange,
  changedFields,
  parseInput,
  type Question,
  type QuestionEdit,
  type QuestionInput,
  questionInput,
  Refusal,
  withBulkChange,
} from '@tierwalk/domain';
import { requireIds } from '../../db/references';
import type { ActorScope } from '../../http/route';
import { editPlan } from '../planning/replan';
import { loadQuestion, loadQuestions } from './queries';
import { saveVersions } from './saveVersions';

export function firstVersion(plantId: string, input: QuestionInput): Question {
  return { ...input, id: randomUUID(), plantId, version: 1 };
}

export function nextVersion({ id, plantId, version }: Question, input: QuestionInput): Question {
  return { ...input, id, plantId, version: version + 1 };
}

export async function createQuestion(scope: ActorScope, input: QuestionInput): Promise<Question> {
  const question = firstVersion(scope.plant.id, input);
  await editPlan(scope, () => saveVersions(scope, [question]));
  return question;
}

export function editQuestion(scope: ActorScope, id: string, edit: QuestionEdit): Promise<Question> {
  return editPlan(scope, async () => {
    const current = await loadQuestion(scope.tx, id);
    if (edit.version !== current.version) throw new Refusal('stale_question');
    const question = nextVersion(current, parseInput(questionInput, { ...current, ...edit }));
    await saveVersions(scope, [question]);
    return question;
  });
}

/** A question that is already as asked gets no new version. */
export function changeQuestions(scope: ActorScope, change: BulkQuestionChange): Promise<BankTally> {
  return editPlan(scope, async () => {
    await requireIds(scope.tx, 'questions', 'ids', change.ids);
    const questions = await loadQuestions(scope.tx, change.ids);
    const versions = questions.flatMap((question) => {
      const changed = withBulkChange(question, change);
      return changedFields(question, changed).length > 0 ? [nextVersion(question, changed)] : [];
    });
    await saveVersions(scope, versions);
    return { created: 0, updated: versions.length, unchanged: questions.length - versions.length };
  });
}

/** The questions that are asked in all of some areas come to be asked in others too. Call it inside `editPlan`. */
export async function extendQuestions(scope: ActorScope, askedIn: string[], alsoIn: string[]): Promise<void> {
  const versions = (await loadQuestions(scope.tx))
    .filter(({ areaIds }) => askedIn.every((id) => areaIds.includes(id)))
    .map((question) => nextVersion(question, { ...question, areaIds: [...question.areaIds, ...alsoIn] }));
  await saveVersions(scope, versions);
}
