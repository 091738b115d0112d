import { aFinding, newName, type Scene } from '../scene';
import { type Examples, forAccounts, forAuditors } from './types';

async function aNoticeId(scene: Scene): Promise<string> {
  await aFinding(scene);
  return (await scene.auditor.get('/notices?limit=1')).items[0].id;
}

export const noticeExamples: Examples = {
  'GET /notices': forAuditors(() => ({ query: { unread: true, limit: 1 } })),
  'GET /notices/unread': forAuditors(),
  'POST /notices/read': forAuditors(async (scene) => ({ body: { upToId: await aNoticeId(scene) } })),
  'POST /notices/:id/read': forAuditors(async (scene) => ({ id: await aNoticeId(scene) })),
  'POST /devices': forAccounts(() => ({ body: { deviceId: newName() } })),
};
