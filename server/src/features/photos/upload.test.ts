import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { addTime, HOUR, LIMITS, MINUTE } from '@tierwalk/domain';
import sharp from 'sharp';
import { serverForTests } from '@/test/server/harness';
import { jpeg, picture, uploadPhoto } from '@/test/server/photos';
import { addQuestion, addSchedule, answerTo, nextAudit, START } from '@/test/server/stories';

const server = serverForTests();

function filesOf({ id }: { id: string }) {
  const folder = join(server.photoDir, id);
  return existsSync(folder) ? readdirSync(folder) : [];
}

test('a sideways photo is stored upright, at 2048 px, without its location, and with a thumbnail', async () => {
  const { admin } = await server.newPlant();
  const sideways = await picture(4032, 3024)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 19/1 53/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

  const { body: photo } = await uploadPhoto(admin, sideways);

  const reply = await admin.send('GET', `/photos/${photo.id}`);
  expect(reply.headers.get('content-type')).toBe('image/jpeg');
  const full = await sharp(reply.body).metadata();
  expect([full.width, full.height, full.exif]).toEqual([1536, 2048, undefined]);
  const thumb = await admin.get(`/photos/${photo.id}?size=thumb`);
  expect(await sharp(thumb).metadata()).toMatchObject({ width: 360, height: 480 });
});

test('a small photo is not enlarged', async () => {
  const { admin } = await server.newPlant();
  const { body: photo } = await uploadPhoto(admin, await jpeg(800, 600));
  const stored = await admin.get(`/photos/${photo.id}`);
  expect(await sharp(stored).metadata()).toMatchObject({ width: 800, height: 600 });
});

test('retries, also at the same moment, store one photo, and other bytes under its id are refused', async () => {
  const plant = await server.newPlant();
  const id = randomUUID();
  const bytes = await jpeg();

  const replies = await Promise.all([1, 2, 3].map(() => uploadPhoto(plant.admin, bytes, { id })));
  const stored = await plant.admin.get(`/photos/${id}`);
  const other = await uploadPhoto(plant.admin, await jpeg(640, 480), { id });

  expect(replies.map(({ body }) => body)).toEqual(Array(3).fill({ id, blobKey: `${plant.id}/${id}` }));
  expect(other).toMatchObject({ status: 409, body: { code: 'id_reused' } });
  expect(await plant.admin.get(`/photos/${id}`)).toEqual(stored);
  expect(filesOf(plant)).toHaveLength(2);
});

test.each([
  ['a PNG', () => picture().png().toBuffer(), 422, /not a JPEG/],
  ['an empty file', async () => Buffer.alloc(0), 422, /not a JPEG/],
  ['a JPEG that is cut short', async () => (await jpeg(2000, 1500)).subarray(0, 9000), 422, /cut short/],
  ['a JPEG with half a header', async () => (await jpeg()).subarray(0, 20), 422, /cut short/],
  ['a file over 10 MB', async () => Buffer.alloc(LIMITS.photoBytes + 1), 413, /10 MB/],
  ['a photo over 50 megapixels', () => jpeg(8000, 6300), 413, /50 megapixels/],
])('%s is refused and leaves nothing behind', async (_name, make, status, message) => {
  const plant = await server.newPlant();

  const reply = await uploadPhoto(plant.admin, await make());

  expect(reply).toMatchObject({ status, body: { fields: { file: expect.stringMatching(message) } } });
  expect(filesOf(plant)).toEqual([]);
  expect(await server.db('photos').where({ plantId: plant.id })).toEqual([]);
});

test('a photo that the folder takes only half of is not stored, and its retry is', async () => {
  const plant = await server.newPlant();
  const id = randomUUID();
  const folder = join(server.photoDir, plant.id);
  mkdirSync(folder, { recursive: true });
  symlinkSync(join(folder, 'missing', 'file'), join(folder, `${id}.thumb.jpg`));

  expect((await uploadPhoto(plant.admin, await jpeg(), { id })).status).toBe(500);
  expect(filesOf(plant)).toEqual([]);
  expect((await plant.admin.send('GET', `/photos/${id}`)).status).toBe(404);

  expect((await uploadPhoto(plant.admin, await jpeg(), { id })).status).toBe(200);
});

test('an expired plant takes the photos of work begun before it expired, and no others', async () => {
  const plant = await server.newPlant();
  const colleague = await server.addPerson(plant);
  await addQuestion(plant);
  await addSchedule(plant);
  const bytes = await jpeg();
  const [named, sent] = [randomUUID(), randomUUID()];
  const audit = await nextAudit(plant.admin);
  await plant.admin.post('/answers', answerTo(audit, 0, 'no', START, { photoIds: [named] }));
  await uploadPhoto(colleague, bytes, { id: sent });
  await server
    .db('plants')
    .where({ id: plant.id })
    .update({ trialEndsAt: addTime(START, MINUTE) });
  server.setTime(addTime(START, HOUR));

  expect((await uploadPhoto(plant.admin, bytes)).status).toBe(200);
  expect((await uploadPhoto(colleague, bytes, { id: sent })).status).toBe(200);
  expect((await uploadPhoto(colleague, bytes, { takenAt: START })).status).toBe(200);
  expect(await uploadPhoto(colleague, bytes)).toMatchObject({ status: 403, body: { code: 'plant_expired' } });

  server.setTime(audit.windowEnd);
  expect((await uploadPhoto(plant.admin, bytes, { id: named })).status).toBe(200);
  expect((await uploadPhoto(plant.admin, bytes)).status).toBe(403);
});
