import { addTime, HOUR, type WalkableAudit } from '@tierwalk/domain';
import { fixedSignIn } from '@/dev/device/fixedSignIn';
import type { Fetch, HttpRequest } from '@/services/http';
import { fakeServer } from '../device/fakeServer';
import { fetchFrom } from '../device/replies';
import { anAudit, someQuestions } from '../device/samples';
import { testDevice } from '../device/testDevice';
import { serverForTests } from './harness';
import { addQuestion, addSchedule, answerTo, START } from './stories';

const server = serverForTests();

function clientOf(url: string, fetch: Fetch, token: string | undefined) {
  const { http } = testDevice().services(url, fetch);
  const call = (request: HttpRequest, bearer = token) => http<any>(request, bearer);
  const get = (url: string, params?: object) => call({ url, params });
  const post = (url: string, body: object) => call({ url, method: 'POST', body });
  const dayAudit = async (): Promise<WalkableAudit> =>
    (await get('/me/audits', { from: '2026-11-03', to: '2026-11-03' })).items[0];
  return { call, get, post, dayAudit };
}

/** Each gives a client of an admin with an open audit of two questions. */
const servers = {
  async real() {
    const plant = await server.newPlant();
    for (const { text } of someQuestions(2)) await addQuestion(plant, { text, layers: ['L1'] });
    await addSchedule(plant);
    return clientOf(server.url, fetch, plant.admin.token);
  },
  async fake() {
    const { replies } = fakeServer({ audits: [anAudit({ questions: someQuestions(2) })] });
    return clientOf(
      'https://tierwalk.test',
      fetchFrom(replies, () => server.now),
      fixedSignIn().token,
    );
  },
};

describe.each(Object.entries(servers))('the %s server', (_name, connect) => {
  const today = { from: '2026-11-03', to: '2026-11-03', layer: 'L1' };

  test('says who is signed in, and refuses an unknown token', async () => {
    const api = await connect();
    const { user, plant } = await api.get('/me');
    expect(Object.keys(user).sort()).toEqual(Object.keys(fixedSignIn().user).sort());
    expect(Object.keys(plant).sort()).toEqual(Object.keys(fixedSignIn().plant!).sort());
    await expect(api.call({ url: '/me/audits' }, 'unknown')).rejects.toMatchObject({
      status: 401,
      code: 'no_session',
    });
  });

  test('gives my audits with their questions, and the bank by layer', async () => {
    const api = await connect();
    const audit = await api.dayAudit();
    const { periodKey, windowStart, windowEnd, status } = anAudit();
    expect(Object.keys(audit).sort()).toEqual(Object.keys(anAudit()).sort());
    expect(audit).toMatchObject({
      periodKey,
      windowStart,
      windowEnd,
      status,
      questions: [{ version: 1 }, { version: 1 }],
    });
    expect((await api.get('/questions', { layer: 'L1' })).items).toHaveLength(2);
    expect((await api.get('/questions', { layer: 'L2' })).items).toEqual([]);
  });

  test('stores a retried fail once, with one finding that moves only with a note', async () => {
    const api = await connect();
    const fail = answerTo(await api.dayAudit(), 0, 'no', START);
    const stored = await api.post('/answers', fail);
    expect(await api.post('/answers', fail)).toEqual(stored);
    await expect(api.post('/answers', { ...fail, value: 'yes' })).rejects.toMatchObject({ status: 409 });
    expect(
      (await api.get('/findings', { owner: stored.answeredBy, status: 'unclosed', sort: 'due' })).items,
    ).toMatchObject([
      {
        id: stored.findingId,
        number: 1,
        status: 'open',
        dueDate: '2026-11-06',
        areaName: 'Press 1',
        overdue: false,
      },
    ]);

    const move = (note: string) =>
      api.post(`/findings/${stored.findingId}/transition`, { to: 'contained', note });
    await expect(move('')).rejects.toMatchObject({ status: 422, message: 'Note required' });
    expect(await move('Parts are on hold')).toMatchObject({ status: 'contained' });
  });

  test('judges a batch item by item, and completes an audit only when it is whole', async () => {
    const api = await connect();
    const audit = await api.dayAudit();
    const completion = { kind: 'completion', auditId: audit.id, answeredAt: START };
    const { results } = await api.post('/sync', {
      items: [answerTo(audit, 0, 'maybe', START), answerTo(audit, 1, 'yes', START), completion],
    });
    expect(results.map(({ status }: any) => status)).toEqual([422, 200, 422]);

    await api.post('/answers', answerTo(audit, 0, 'yes', START));
    expect(await api.post(`/audits/${audit.id}/complete`, { answeredAt: START })).toMatchObject({
      status: 'completed',
      completedAt: START,
    });
    expect((await api.get('/reports', today)).completion).toMatchObject([
      { layer: 'L1', week: '2026-W45', done: 1, missed: 0 },
    ]);
  });

  test('counts an audit as missed once its window has ended', async () => {
    const api = await connect();
    server.setTime(addTime(START, 6 * HOUR));
    expect((await api.dayAudit()).status).toBe('missed');
    expect((await api.get('/reports', today)).completion).toMatchObject([{ done: 0, missed: 1 }]);
  });
});
