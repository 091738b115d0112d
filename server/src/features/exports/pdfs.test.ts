import { randomUUID } from 'node:crypto';
import { addTime, HOUR, LIMITS, MINUTE } from '@tierwalk/domain';
import { serverForTests } from '@/test/server/harness';
import { jpeg, uploadPhoto } from '@/test/server/photos';
import { readPdf } from '@/test/server/readFiles';
import { addSchedule, answerTo, giveAudit, nextAudit, START } from '@/test/server/stories';

const server = serverForTests();
const PACK = '/exports/evidence.pdf';

afterEach(() => jest.restoreAllMocks());

async function openAudit(setup = {}, wording = {}) {
  const plant = await server.newPlant(setup);
  const { question, audit } = await giveAudit(plant, { wording });
  return {
    plant,
    question,
    audit,
    recordPath: `/audits/${audit.id}/record.pdf`,
    read: async (path: string) => readPdf(await plant.admin.get(path)),
    answer: (value: string, details = {}, at = START) =>
      plant.admin.post('/answers', answerTo(audit, 0, value, at, details)),
    photo: async () => (await uploadPhoto(plant.admin, await jpeg())).body.id,
  };
}

test('a record prints the audit as it was recorded, with its corrections and photos', async () => {
  const { plant, question, audit, recordPath, read, answer, photo } = await openAudit();
  const details = { partNumber: 'P-17', operatorName: 'Ana', photoIds: [await photo(), randomUUID()] };
  await answer('no', details, addTime(START, -6 * MINUTE));
  await answer('yes', { note: 'It was on the back' });
  await plant.admin.put(`/questions/${question.id}`, { ...question, text: 'Reworded' });
  server.setTime(addTime(START, 9 * HOUR));
  await plant.admin.post(`/audits/${audit.id}/complete`, { answeredAt: START });

  const { text, photoCount } = await read(recordPath);
  for (const words of [
    'L1 audit · Press 1 Riverside plant · 3 Nov 2026 · Day Completed',
    'Submitted 3 Nov 2026 08:30 Time taken 6 min',
    'reached the server after the window ended',
    '1. Is the first-off part signed? Pass Answered Yes, expected Yes Note: It was on the back',
    'Before it was corrected Answered No, expected Yes Quality manager · 3 Nov 2026 08:24 · Part P-17 · Operator Ana',
    '1 photo taken but not shown here',
    'Finding F-1 · Open',
    'Page 1 of 1',
  ])
    expect(text).toContain(words);
  expect(photoCount).toBe(1);
});

test('a record is for its auditor and admins, and a pack for admins', async () => {
  const { plant, recordPath } = await openAudit();
  const auditor = await server.addPerson(plant);
  await addSchedule(plant, { areaId: plant.areas[1].id, assigneeIds: [auditor.id] });
  const stranger = (await server.newPlant()).admin;

  expect((await auditor.send('GET', `/audits/${(await nextAudit(auditor)).id}/record.pdf`)).status).toBe(200);
  expect((await auditor.send('GET', recordPath)).status).toBe(403);
  expect((await auditor.send('GET', PACK)).status).toBe(403);
  expect((await stranger.send('GET', recordPath)).status).toBe(404);
});

test('a pack tells a finding from fail to closure, the reason for each hole, and what changed in the bank', async () => {
  const { plant, question, read, answer, photo } = await openAudit();
  const { findingId } = await answer('no', { photoIds: [await photo()] });
  const [, swing] = (await plant.admin.get('/me/audits')).items;
  await plant.admin.post(`/audits/${swing.id}/excuse`, { reason: 'Die change' });
  server.setTime(addTime(START, 9 * HOUR));
  const closing = {
    to: 'closed',
    note: 'Retrained',
    cause: 'people',
    recheckCount: 3,
    afterPhotoId: await photo(),
  };
  await plant.admin.post(`/findings/${findingId}/transition`, closing);
  await plant.admin.put(`/questions/${question.id}`, {
    ...question,
    text: 'Is it stamped?',
    severity: 'low',
  });

  const { text, pages, photoCount } = await read(PACK);
  for (const words of [
    '3 Nov 2026 Missed: Started, but not submitted in time Press 1 · Day',
    '3 Nov 2026 Excused: Die change Press 1 · Swing',
    'F-1 Is the first-off part signed? Answered No, expected Yes',
    '3 Nov 2026 17:30 Closed by Quality manager: Retrained Cause: People · Recheck: Held 0 of 3',
    'Is it stamped? 2 Reworded from “Is the first-off part signed?” Severity: Low (was High)',
  ])
    expect(text).toContain(words);
  expect(pages[0].text).toContain(
    `Question changes ${pages.findIndex((page) => page.text.includes('Each save')) + 1}`,
  );
  expect(photoCount).toBe(2);

  jest.replaceProperty(LIMITS, 'packPhotos', 1);
  expect(await read(PACK)).toMatchObject({
    photoCount: 1,
    text: expect.stringContaining('Of their 2 photos'),
  });
});

test('Greek and Cyrillic print, and other scripts are marked and explained', async () => {
  const { recordPath, read, answer } = await openAudit({}, { text: 'Είναι κλειστό; Закрыт ли кожух? Żółć' });
  expect((await read(recordPath)).text).not.toContain('□');
  await answer('no', { note: 'Guard 护罩 open 👍' });

  const { text } = await read(recordPath);
  expect(text).toContain('Είναι κλειστό; Закрыт ли кожух? Żółć');
  expect(text).toContain('Note: Guard □□ open □');
  expect(text).toContain('□ stands for a character that this PDF’s font lacks');
});

test('the longest names and notes stay whole, inside the margins and clear of each other', async () => {
  const name = 'W'.repeat(LIMITS.name);
  const { recordPath, read, answer } = await openAudit(
    { name, areas: [{ name }], shifts: [{ name, start: '06:00', end: '14:00' }] },
    { text: 'Ж'.repeat(LIMITS.questionText) },
  );
  const lines = Array.from({ length: 300 }, (_, place) => `n${place}`);
  await answer('no', { note: lines.join('\n'), operatorName: name });
  const overlap = (a, b) =>
    a !== b && a.left < b.right - 1 && b.left < a.right - 1 && a.bottom < b.top && b.bottom < a.top;

  for (const path of [recordPath, PACK]) {
    const { text, pages } = await read(path);
    expect(text.match(/\bn\d+\b/g)).toEqual(lines);
    pages.forEach(({ text, boxes }, place) => {
      expect(text).toContain(`Page ${place + 1} of ${pages.length}`);
      expect(
        boxes.filter((box) => box.left < 36 || box.right > 560 || box.bottom < 18 || box.top > 828),
      ).toEqual([]);
      expect(boxes.filter((box) => boxes.some((other) => overlap(box, other)))).toEqual([]);
    });
  }
});

test.each([
  ['packDays', 'days'],
  ['packAudits', 'audits'],
  ['packFindings', 'findings'],
  ['packQuestionChanges', 'question changes'],
])('a pack past %s is refused with the way out', async (limit, things) => {
  const { plant, answer } = await openAudit();
  await answer('no');
  jest.replaceProperty(LIMITS, limit, 0);

  expect(await plant.admin.send('GET', PACK)).toMatchObject({
    status: 422,
    body: { code: 'export_too_large', message: expect.stringMatching(`at most 0 ${things}.*shorter range`) },
  });
});
