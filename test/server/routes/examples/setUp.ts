import { sample } from '../../imports';
import { addQuestion, addSchedule } from '../../stories';
import { anAreaId, anAudit, aTeam, newName, NOVEMBER, type Scene } from '../scene';
import { type Examples, forAccounts, forAdmins, forAuditors, forPublic } from './types';

const aShift = () => ({ name: newName(), start: '22:00', end: '06:00', weekdays: [6, 7] });
const holiday = ({ plant }: Scene) => ({
  from: '2026-11-11',
  to: '2026-11-12',
  reason: 'Holiday',
  areaIds: [plant.areaId],
});

async function placement(scene: Scene) {
  return { areaIds: [scene.plant.areaId], alertTeamIds: [(await aTeam(scene)).id], layers: ['L1'] };
}

async function fullQuestion(scene: Scene) {
  return {
    ...(await placement(scene)),
    ...{ text: 'Clamp air pressure', answerType: 'number', expected: null, min: 5.5, max: 6.5, unit: 'bar' },
    ...{ severity: 'high', category: 'Machine', guidance: 'Read the gauge', reactionPlan: 'Stop the press' },
    ...{ active: true, allowNa: true, alwaysAsk: true, alwaysAskUntil: '2026-12-31', reference: 'C-17' },
  };
}

function shiftPlan({ plant, admin, auditor }: Scene) {
  const shiftId = plant.shifts[0]!.id;
  const shiftAssignees = [{ shiftId, assigneeIds: [auditor.id] }];
  return {
    layer: 'L1',
    assigneeIds: [admin.id],
    questionCount: 5,
    active: true,
    shiftIds: [shiftId],
    shiftAssignees,
  };
}

const newSchedule = async (scene: Scene) => ({
  body: { ...shiftPlan(scene), areaId: await anAreaId(scene) },
});

const importOf = (name: string, options: object) => async (scene: Scene) => ({
  file: sample(name),
  body: { options: { ...options, defaults: { ...(await placement(scene)), severity: 'low' } } },
});

/** From someone new, since it also takes the audits that later examples plan. */
async function aHandover({ server, plant, admin }: Scene) {
  return { ...NOVEMBER, fromUserId: (await server.addPerson(plant)).id, toUserId: admin.id };
}

export const setUpExamples: Examples = {
  'GET /health': forPublic(),
  'GET /time-zones': forAccounts(),
  'PATCH /plant': forAdmins(() => ({
    body: { name: newName(), timeZone: 'America/Detroit', photoSetting: true, auditorsMayExcuse: true },
  })),
  'GET /plant/readiness': forAdmins(),
  'POST /shifts': forAdmins(() => ({ body: aShift() })),
  'PATCH /shifts/:id': forAdmins(({ plant }) => ({
    id: plant.shifts[2]!.id,
    body: { ...aShift(), active: true },
  })),
  'POST /areas': forAdmins(({ auditor, plant }) => ({
    body: {
      areas: [{ name: newName() }],
      ownerUserId: auditor.id,
      likeAreaId: plant.areaId,
      askPlantWide: true,
    },
  })),
  'PATCH /areas/:id': forAdmins(async (scene) => ({
    id: await anAreaId(scene),
    body: { name: newName(), ownerUserId: scene.auditor.id, active: false },
  })),
  'GET /closures': forAdmins(() => ({ query: { limit: 1 } })),
  'POST /closures': forAdmins((scene) => ({ body: holiday(scene) })),
  'DELETE /closures/:id': forAdmins(async (scene) => ({
    id: (await scene.admin.post('/closures', holiday(scene))).id,
  })),

  'GET /questions': forAuditors(async ({ plant }) => {
    await addQuestion(plant);
    return { query: { layer: 'L1', area: plant.areaId, active: true, q: 'signed', limit: 1 } };
  }),
  'POST /questions': forAdmins(async (scene) => ({ body: await fullQuestion(scene) })),
  'PATCH /questions': forAdmins(async (scene) => ({
    body: {
      ...(await placement(scene)),
      ids: [(await addQuestion(scene.plant)).id],
      mode: 'add',
      active: true,
    },
  })),
  'GET /questions/:id': forAuditors(async ({ plant }) => ({ id: (await addQuestion(plant)).id })),
  'PUT /questions/:id': forAdmins(async (scene) => ({
    id: (await addQuestion(scene.plant)).id,
    body: { ...(await fullQuestion(scene)), version: 1 },
  })),
  'GET /questions/:id/versions': forAdmins(async ({ plant }) => ({ id: (await addQuestion(plant)).id })),
  'GET /starter-questions': forAdmins(),
  'POST /starter-questions': forAdmins(async ({ admin, plant }) => {
    const { items } = await admin.get('/starter-questions');
    const { text } = items.find(({ inBank }: any) => !inBank) ?? items[0];
    return { body: { texts: [text], areaIds: [plant.areaId] } };
  }),
  'GET /exports/questions.csv': forAdmins(),
  'GET /exports/questions.xlsx': forAdmins(),
  'POST /imports/questions/preview': forAdmins(importOf('paper-form.xlsx', { decimalMark: 'comma' })),
  'POST /imports/questions': forAdmins(importOf('clean.csv', { columns: ['text'], flip: [2], skip: [3] })),

  'GET /schedules': forAdmins(),
  'POST /schedules': forAdmins(newSchedule),
  'POST /schedules/preview': forAdmins(newSchedule),
  'PUT /schedules/:id': forAdmins(async (scene) => {
    const { body } = await newSchedule(scene);
    return { id: (await addSchedule(scene.plant, body)).id, body };
  }),
  'POST /schedules/bulk': forAdmins(async (scene) => {
    await addQuestion(scene.plant);
    return { body: { areaIds: [scene.plant.areaId], layers: [shiftPlan(scene)], replaceExisting: true } };
  }),
  'POST /audits/:id/handover': forAdmins(async (scene) => ({
    id: (await anAudit(scene)).id,
    body: { toUserId: scene.admin.id },
  })),
  'POST /handovers': forAdmins(async (scene) => ({ body: await aHandover(scene) })),
  'GET /handovers': forAdmins(),
  'DELETE /handovers/:id': forAdmins(async (scene) => {
    await scene.admin.post('/handovers', await aHandover(scene));
    return { id: (await scene.admin.get('/handovers')).items.at(-1).id };
  }),
};
