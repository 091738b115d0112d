import { randomUUID } from 'node:crypto';
import { apiClient } from '@/test/server/client';
import { serverForTests } from '@/test/server/harness';
import { jpeg, uploadPhoto } from '@/test/server/photos';
import { addQuestion, addSchedule, answerTo, nextAudit, type Person, START } from '@/test/server/stories';

const server = serverForTests();

async function plantWithTwoAuditors() {
  const plant = await server.newPlant();
  const auditor = await server.addPerson(plant);
  const colleague = await server.addPerson(plant);
  await addQuestion(plant);
  await addSchedule(plant, { assigneeIds: [auditor.id] });
  await addSchedule(plant, { assigneeIds: [colleague.id], areaId: plant.areas[1]!.id });
  const id = randomUUID();
  const statusFor = async (person: Person) => (await person.send('GET', `/photos/${id}`)).status;
  return {
    id,
    auditor,
    colleague,
    upload: async () => uploadPhoto(auditor, await jpeg(), { id }),
    answer: async (person: Person, value: string, photoIds = [id]) =>
      person.post('/answers', answerTo(await nextAudit(person), 0, value, START, { photoIds })),
    whoSees: async () => ({
      auditor: await statusFor(auditor),
      admin: await statusFor(plant.admin),
      colleague: await statusFor(colleague),
    }),
  };
}

test('a photo is its uploader’s alone until a pass names it, and then the admins’ too', async () => {
  const { auditor, upload, answer, whoSees } = await plantWithTwoAuditors();
  await upload();
  expect(await whoSees()).toEqual({ auditor: 200, admin: 403, colleague: 403 });
  await answer(auditor, 'yes');
  expect(await whoSees()).toEqual({ auditor: 200, admin: 200, colleague: 403 });
});

test('everyone sees the photo of a fail, which may arrive after its answer', async () => {
  const { auditor, upload, answer, whoSees } = await plantWithTwoAuditors();
  await answer(auditor, 'no');
  expect(await whoSees()).toEqual({ auditor: 404, admin: 404, colleague: 404 });
  await upload();
  expect(await whoSees()).toEqual({ auditor: 200, admin: 200, colleague: 200 });
});

test('everyone sees a finding’s after photo', async () => {
  const { id, auditor, upload, answer, whoSees } = await plantWithTwoAuditors();
  const { findingId } = await answer(auditor, 'no', []);
  await upload();
  await server.db('findings').where({ id: findingId }).update({ afterPhotoId: id });
  expect(await whoSees()).toEqual({ auditor: 200, admin: 200, colleague: 200 });
});

test('naming a colleague’s private photo in one’s own fail does not reveal it', async () => {
  const { auditor, colleague, upload, answer, whoSees } = await plantWithTwoAuditors();
  await upload();
  await answer(auditor, 'yes');
  await answer(colleague, 'no');
  expect(await whoSees()).toMatchObject({ colleague: 403 });
});

test('a photo is not served to another plant, or without the bearer header', async () => {
  const { id, auditor, upload, answer } = await plantWithTwoAuditors();
  await upload();
  await answer(auditor, 'no');
  const { admin: stranger } = await server.newPlant();
  expect((await stranger.send('GET', `/photos/${id}`)).status).toBe(404);
  expect((await apiClient(server.url).send('GET', `/photos/${id}?token=${auditor.token}`)).status).toBe(401);
});
