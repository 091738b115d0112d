// What the example requests act on. Each step makes something new, so an example can be made again and again.
import { randomUUID } from 'node:crypto';
import type { WalkableAudit } from '@tierwalk/domain';
import type { PaymentStandIn } from '@/dev/server/paymentStandIn';
import type { TestServer } from '../harness';
import { jpeg, uploadPhoto } from '../photos';
import { addQuestion, addSchedule, answerTo, newLogin, type Person, START, type TestPlant } from '../stories';

export interface Scene {
  server: TestServer;
  cards: PaymentStandIn;
  plant: TestPlant;
  admin: Person;
  auditor: Person;
}

export const NOVEMBER = { from: '2026-11-01', to: '2026-11-30' };

export async function newScene(server: TestServer, cards: PaymentStandIn): Promise<Scene> {
  const plant = await server.newPlant();
  await plant.admin.patch('/plant', { auditorsMayExcuse: true });
  return { server, cards, plant, admin: plant.admin, auditor: await server.addPerson(plant) };
}

export const newName = () => `Line ${randomUUID().slice(0, 8)}`;

export async function anAreaId({ admin }: Scene): Promise<string> {
  return (await admin.post('/areas', { areas: [{ name: newName() }] })).items[0].id;
}

export const aTeam = ({ admin }: Scene) => admin.post('/teams', { name: newName(), memberIds: [] });

export const anInvite = ({ admin }: Scene) =>
  admin.post('/invites', { email: newLogin().email, role: 'auditor', layers: ['L1'] });

export const aPhotoId = async ({ auditor }: Scene): Promise<string> =>
  (await uploadPhoto(auditor, await jpeg(64, 48))).body.id;

/** An open audit of the auditor's, with one question. */
export async function anAudit(scene: Scene, layer = 'L3'): Promise<WalkableAudit> {
  const { plant, auditor } = scene;
  const areaId = await anAreaId(scene);
  await addQuestion(plant, { areaIds: [areaId] });
  await addSchedule(plant, { layer, areaId, assigneeIds: [auditor.id] });
  const { items } = await auditor.get(`/audits?area=${areaId}&sort=oldest&limit=1`);
  return auditor.get(`/audits/${items[0].id}`);
}

/** An open finding that the auditor owns. */
export async function aFinding(scene: Scene) {
  const { auditor } = scene;
  const fail = answerTo(await anAudit(scene), 0, 'no', START, { ownerId: auditor.id, operatorName: 'Sam' });
  return auditor.get(`/findings/${(await auditor.post('/answers', fail)).findingId}`);
}
