import type { Notice, NoticeKind } from '@tierwalk/domain';
import { addQuestion, addSchedule, answerTo, nextAudit, type Person, START, type TestPlant } from './stories';

/** Oldest first. */
export async function noticesOf(person: Person, kind: NoticeKind) {
  const { items }: { items: Notice[] } = await person.get('/notices');
  return items.filter((notice) => notice.kind === kind).reverse();
}

export const titlesOf = async (person: Person, kind: NoticeKind) =>
  (await noticesOf(person, kind)).map(({ title }) => title);

/** Adds the questions, and has the admin fail each in a monthly audit. Gives the findings' ids, in the same order. */
export async function failChecks(plant: TestPlant, questions: object[] = [{}], details: object = {}) {
  const added = [];
  for (const question of questions) added.push(await addQuestion(plant, question));
  await addSchedule(plant, { layer: 'L3' });
  const audit = await nextAudit(plant.admin, 'L3');
  const findingIds: string[] = [];
  for (const question of added) {
    const place = audit.questions.findIndex(({ id }) => id === question.id);
    findingIds.push(
      (await plant.admin.post('/answers', answerTo(audit, place, 'no', START, details))).findingId,
    );
  }
  return findingIds;
}
