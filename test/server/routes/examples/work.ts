import { jpeg } from '../../photos';
import { answerTo, START } from '../../stories';
import { aFinding, anAudit, aPhotoId, NOVEMBER, type Scene } from '../scene';
import { type Examples, forAdmins, forAuditors } from './types';

async function fullAnswer(scene: Scene) {
  return answerTo(await anAudit(scene), 0, 'no', START, {
    ...{ partNumber: '4711-A', operatorName: 'Sam', note: 'No signature', fixedNote: 'Signed it' },
    ...{ photoIds: [await aPhotoId(scene)], ownerId: scene.auditor.id, dueDate: '2026-11-06' },
  });
}

async function auditFilters(scene: Scene) {
  const { areaId: area, layer } = await aFinding(scene);
  return {
    query: { ...NOVEMBER, area, layer, person: scene.auditor.id, status: 'in_progress', unassigned: false },
  };
}

async function findingFilters(scene: Scene) {
  const {
    ownerId: owner,
    areaId: area,
    questionId: question,
    status,
    severity,
    layer,
  } = await aFinding(scene);
  return {
    query: { ...NOVEMBER, owner, area, question, status, severity, layer, overdue: false, q: 'signed' },
  };
}

const paged =
  (filters: (scene: Scene) => Promise<{ query: object }>, sort: string) => async (scene: Scene) => ({
    query: { ...(await filters(scene)).query, sort, limit: 1 },
  });

const reportFilters = async (scene: Scene) => ({
  query: { ...NOVEMBER, layer: (await aFinding(scene)).layer },
});
const oneAudit = async (scene: Scene) => ({ id: (await aFinding(scene)).auditId });

export const workExamples: Examples = {
  'POST /answers': forAuditors(async (scene) => ({ body: await fullAnswer(scene) })),
  'POST /audits/:id/complete': forAuditors(async (scene) => {
    const audit = await anAudit(scene);
    await scene.auditor.post('/answers', answerTo(audit, 0, 'yes', START));
    return { id: audit.id, body: { answeredAt: START, drawId: audit.drawId } };
  }),
  'POST /audits/:id/excuse': forAuditors(async (scene) => ({
    id: (await anAudit(scene, 'L1')).id,
    body: { reason: 'Line not running', excusedAt: START },
  })),
  'POST /sync': forAuditors(async (scene) => {
    const answer = await fullAnswer(scene);
    return { body: { items: [answer, { kind: 'completion', auditId: answer.auditId, answeredAt: START }] } };
  }),
  'POST /photos': forAuditors(async () => ({ file: await jpeg(64, 48), body: { takenAt: START } })),
  'GET /photos/:id': forAuditors(async (scene) => ({ id: await aPhotoId(scene), query: { size: 'thumb' } })),

  'GET /me/audits': forAuditors(() => ({ query: { ...NOVEMBER, limit: 1 } })),
  'GET /audits': forAuditors(paged(auditFilters, 'oldest')),
  'GET /audits/:id': forAuditors(oneAudit),

  'GET /findings': forAuditors(paged(findingFilters, 'due')),
  'GET /findings/counts': forAuditors(findingFilters),
  'GET /findings/categories': forAuditors(),
  'GET /findings/:id': forAuditors(async (scene) => ({ id: (await aFinding(scene)).id })),
  'PATCH /findings/:id': forAuditors(async (scene) => ({
    id: (await aFinding(scene)).id,
    body: { ownerId: scene.admin.id, dueDate: '2026-11-20' },
  })),
  'POST /findings/:id/transition': forAuditors(async (scene) => ({
    id: (await aFinding(scene)).id,
    body: {
      ...{ from: 'open', to: 'closed', note: 'Retrained the crew', cause: 'people', recheckCount: 3 },
      afterPhotoId: await aPhotoId(scene),
    },
  })),

  'GET /reports': forAuditors(reportFilters),
  'GET /reports/plan': forAuditors(reportFilters),
  'GET /reports/people': forAuditors(reportFilters),
  'GET /reports/findings': forAuditors(reportFilters),
  'GET /reports/integrity': forAdmins(reportFilters),

  'GET /exports/findings.csv': forAuditors(findingFilters),
  'GET /exports/findings.xlsx': forAuditors(findingFilters),
  'GET /exports/audits.csv': forAuditors(auditFilters),
  'GET /exports/audits.xlsx': forAuditors(auditFilters),
  'GET /exports/answers.csv': forAuditors(auditFilters),
  'GET /exports/answers.xlsx': forAuditors(auditFilters),
  'GET /audits/:id/record.pdf': forAuditors(oneAudit),
  'GET /exports/evidence.pdf': forAdmins(reportFilters),
};
