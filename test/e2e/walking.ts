import type { Page } from '@playwright/test';
import { addQuestion, addSchedule, nextAudit, type TestPlant } from '@/test/server/stories';
import { chooseFiles } from './harness/controls';

/** The admin's open L1 audit of these questions, which it asks in the order of its draw. */
export async function auditOf(plant: TestPlant, ...questions: object[]) {
  for (const [place, question] of questions.entries())
    await addQuestion(plant, { text: `Check ${place + 1}?`, ...question });
  await addSchedule(plant);
  return nextAudit(plant.admin);
}

export const tile = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

export async function addPhotos(
  page: Page,
  source: 'Take photo' | 'Choose from library',
  ...photos: Buffer[]
) {
  await chooseFiles(
    page,
    source,
    photos.map((buffer, place) => ({ name: `${place}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
