import { randomUUID } from 'node:crypto';
import { newLogin, signUp } from '../../stories';
import { anInvite, aTeam, newName, type Scene } from '../scene';
import { type Examples, forAccounts, forAdmins, forAuditors, forPublic } from './types';

const PAGE = { query: { limit: 1 } };
const ACCESS = { role: 'auditor', layers: ['L1'] };

const anInviteCode = async (scene: Scene) => scene.server.codeMailedTo((await anInvite(scene)).email);
const aColleague = ({ server, plant }: Scene, person?: object) => server.addPerson(plant, person);

export const peopleExamples: Examples = {
  'POST /auth/sign-up': forPublic(() => ({ body: { ...newLogin(), displayName: 'Ana' } })),
  'POST /auth/sign-in': forPublic(({ auditor: { email, password } }) => ({ body: { email, password } })),
  'POST /auth/preview-invite': forPublic(async (scene) => ({ body: { code: await anInviteCode(scene) } })),
  'POST /auth/accept-invite': forPublic(async (scene) => ({
    body: { code: await anInviteCode(scene), displayName: 'Ana', password: randomUUID() },
  })),
  'POST /auth/forgot-password': forPublic(({ auditor: { email } }) => ({ body: { email } })),
  'POST /auth/reset-password': forPublic(async (scene) => {
    const { email, post } = await aColleague(scene);
    await post('/auth/forgot-password', { email });
    return { body: { code: await scene.server.codeMailedTo(email), password: randomUUID() } };
  }),
  'POST /auth/sign-out': forAccounts(async (scene) => ({ token: (await aColleague(scene)).token })),

  'GET /me': forAccounts(),
  'PATCH /me': forAccounts(() => ({ body: { displayName: 'Ana', notifications: true } })),
  'POST /me/password': forAccounts(async (scene) => {
    const { token, password } = await aColleague(scene);
    return { token, body: { currentPassword: password, password: randomUUID() } };
  }),
  'POST /me/deletion-request': forAccounts(),
  'DELETE /me/deletion-request': forAuditors(),

  'GET /invites': forAdmins(() => PAGE),
  'POST /invites': forAdmins(() => ({ body: { ...ACCESS, email: newLogin().email } })),
  'POST /invites/list': forAdmins(() => ({ body: { ...ACCESS, emails: `Ana <${newLogin().email}>` } })),
  'POST /invites/:id/resend': forAdmins(async (scene) => ({ id: (await anInvite(scene)).id })),
  'DELETE /invites/:id': forAdmins(async (scene) => ({ id: (await anInvite(scene)).id })),

  'GET /users': forAuditors(() => PAGE),
  'GET /users/:id/workload': forAdmins(({ auditor }) => ({ id: auditor.id })),
  'PATCH /users/:id': forAdmins(async (scene) => ({
    id: (await aColleague(scene)).id,
    body: { ...ACCESS, active: false, successorId: scene.auditor.id },
  })),
  'POST /users/:id/erase': forAdmins(async (scene) => ({
    id: (await aColleague(scene, { deletionRequestedAt: scene.server.now })).id,
    body: { successorId: scene.auditor.id },
  })),
  'POST /operators/erase': forAdmins(() => ({ body: { operatorName: 'Sam' } })),

  'GET /teams': forAuditors(() => PAGE),
  'POST /teams': forAdmins(({ auditor }) => ({ body: { name: newName(), memberIds: [auditor.id] } })),
  'PUT /teams/:id': forAdmins(async (scene) => ({
    id: (await aTeam(scene)).id,
    body: { name: newName(), memberIds: [scene.auditor.id] },
  })),
  'DELETE /teams/:id': forAdmins(async (scene) => ({ id: (await aTeam(scene)).id })),

  'POST /plants': forAccounts(async ({ server }) => ({
    token: (await signUp(server.url)).token,
    body: {
      name: 'Hillside plant',
      timeZone: 'Asia/Kolkata',
      shifts: [{ name: 'Day', start: '06:00', end: '14:00', weekdays: [1, 2] }],
      areas: [{ name: 'Press 1' }],
    },
  })),
};
