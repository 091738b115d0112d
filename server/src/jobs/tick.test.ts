import { addTime, DAY } from '@tierwalk/domain';
import { serverForTests } from '@/test/server/harness';
import { addQuestion, addSchedule, nextAudit, START } from '@/test/server/stories';
import { createLog } from '../runtime/log';
import { tick } from './tick';

const server = serverForTests();

test('a session unused for 30 days is removed, and one in use is kept', async () => {
  const plant = await server.newPlant();
  await server.addPerson(plant);
  server.setTime(addTime(START, 20 * DAY));
  await plant.admin.get('/me');

  server.setTime(addTime(START, 31 * DAY));
  await tick(server.services);

  expect(await server.db('sessions').select('userId')).toEqual([{ userId: plant.admin.id }]);
});

test('one plant’s fault is logged and holds up no other plant', async () => {
  const broken = await server.newPlant();
  await server.db('plants').where({ id: broken.id }).update({ timeZone: 'Nowhere/Known' });
  const plant = await server.newPlant();
  await addQuestion(plant);
  await addSchedule(plant);
  const { id, windowEnd } = await nextAudit(plant.admin);
  const write = jest.fn();

  server.setTime(windowEnd);
  await tick({ ...server.services, log: createLog('error', { write }) });

  expect(await server.db('audits').where({ id }).first()).toMatchObject({ status: 'missed' });
  expect(write.mock.calls).toEqual([[expect.stringContaining(broken.id)]]);
});
