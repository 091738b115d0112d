import { isInside, type WalkableAudit } from '@tierwalk/domain';
import { apiClient } from '@/test/server/client';
import { serverForTests } from '@/test/server/harness';
import { RED_BIN } from './questions';
import { seedDemo } from './seedDemo';

const server = serverForTests();

test('the demo plant is made once, with a history to report on and an audit to walk', async () => {
  server.setTime('2026-11-04T05:58:00Z');
  const [login] = await seedDemo(server.services);
  await seedDemo(server.services);
  expect(await server.db('plants')).toHaveLength(1);

  const admin = apiClient(server.url, (await apiClient(server.url).post('/auth/sign-in', login)).token);
  const audits: WalkableAudit[] = (await admin.get('/me/audits')).items;
  expect(audits.find((audit) => audit.layer === 'L1' && isInside(audit, server.now))).toMatchObject({
    status: 'scheduled',
    questions: expect.arrayContaining([expect.objectContaining({ text: RED_BIN })]),
  });

  const { completion, gaps, recurring } = await admin.get('/reports?from=2026-09-09&to=2026-11-03');
  expect(completion.some(({ missed }: any) => missed > 0)).toBe(true);
  expect(gaps.areas).toContainEqual(expect.objectContaining({ layer: 'L1', reason: 'no_schedule' }));
  expect(recurring).not.toEqual([]);
  const findings = (await admin.get('/findings')).items;
  expect(new Set(findings.map(({ status }: any) => status))).toEqual(
    new Set(['open', 'contained', 'closed']),
  );
}, 180_000);
