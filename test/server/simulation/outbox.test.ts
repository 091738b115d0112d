// For a longer run: SIMULATION_SEEDS=1000 npx jest --selectProjects server --testPathPattern simulation
import { addTime, HOUR, type Session } from '@tierwalk/domain';
import fc from 'fast-check';
import { issueToken } from '@/server/src/features/accounts/sessions';
import { sendingAsked } from '@/store/deviceSlice';
import { queueAnswer, queueCompletion } from '@/store/outbox/queue';
import { selectEntries, selectHeldAudit, selectHeldAudits } from '@/store/outbox/selectors';
import { serverForTests } from '../harness';
import { addQuestion, addSchedule, nextAudit, type Person } from '../stories';
import { type Fault, FAULTS, startTablet } from './tablet';

const server = serverForTests();
const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 12) }, (_, place) => place + 1);
const QUESTIONS = 4;

const DEEDS = [
  'walk',
  'walk',
  'walk',
  'walk',
  'walk',
  'revise',
  'restart',
  'changeUser',
  'toggleSignal',
  'retry',
  'retry',
] as const;
const story = fc.record({
  steps: fc.array(
    fc.record({
      deed: fc.constantFrom(...DEEDS),
      layer: fc.constantFrom('L1', 'L2'),
      value: fc.constantFrom('yes', 'yes', 'no'),
      /** Otherwise the next deed comes while requests are still on the wire. */
      pause: fc.boolean(),
    }),
    { minLength: 50, maxLength: 50 },
  ),
  faults: fc.array(fc.constantFrom(...(Object.keys(FAULTS) as Fault[])), { minLength: 40, maxLength: 40 }),
  clockErrorHours: fc.integer({ min: -3, max: 3 }),
  /** The last of the work arrives after the shift has ended. */
  syncsLate: fc.boolean(),
});

// A long run signs up more plants than one address may in an hour.
beforeEach(async () => void (await server.db('throttles').delete()));

async function plantWithTwoAuditors() {
  const plant = await server.newPlant();
  for (let place = 0; place < QUESTIONS; place++) await addQuestion(plant, { text: `Check ${place + 1}?` });
  const people = [plant.admin, await server.addPerson(plant)];
  const auditors = [];
  for (const [place, person] of people.entries()) {
    const audits: Record<string, string> = {};
    for (const layer of ['L1', 'L2']) {
      await addSchedule(plant, { layer, areaId: plant.areas[place]!.id, assigneeIds: [person.id] });
      audits[layer] = (await nextAudit(person, layer)).id;
    }
    auditors.push({ ...person, audits });
  }
  return { plant, auditors };
}

async function newSession(person: Person): Promise<Session> {
  return { ...(await person.get('/me')), token: await issueToken(server.db, person.id, server.now) };
}

const inOrder = <Row>(rows: Row[]) =>
  rows.map((row) => JSON.stringify(Object.entries(row as object).sort())).sort();

test.each(SEEDS)(
  'two auditors share a tablet on a bad network, and nothing is lost or doubled (seed %i)',
  async (seed) => {
    const { steps, faults, clockErrorHours, syncsLate } = fc.sample(story, {
      seed,
      numRuns: 1,
      unbiased: true,
    })[0]!;
    const { plant, auditors } = await plantWithTwoAuditors();
    const tablet = await startTablet(server, faults, clockErrorHours * HOUR);
    const given: {
      id: string;
      auditId: string;
      questionId: string;
      value: string;
      answeredAt: string;
      answeredBy: string;
    }[] = [];
    const submitted: { id: string; completedAt: string; completedBy: string }[] = [];
    let auditor = auditors[0]!;

    async function signInAs(next: typeof auditor) {
      auditor = next;
      const session = await newSession(next);
      tablet.device.setOnline(true);
      await tablet.signInAs(session);
      await tablet.app.refreshAudits();
    }

    async function answer(auditId: string, questionId: string, value: string) {
      const id = tablet.app.services.newId();
      const before = given.findLast((other) => other.auditId === auditId && other.questionId === questionId);
      const answeredAt =
        before && before.answeredAt >= server.now ? addTime(before.answeredAt, 1) : server.now;
      await tablet.app.dispatch(
        queueAnswer({ clientId: id, auditId, questionId, value, note: 'Looked twice' }),
      );
      given.push({ id, auditId, questionId, value, answeredAt, answeredBy: auditor.id });
    }

    async function work(auditId: string, value: string, revises: boolean) {
      const audit = selectHeldAudit(tablet.app.getState(), auditId)!;
      // Whatever has happened, the auditor sees their own latest answers, and whether they have submitted.
      const latest = new Map(
        given.filter((one) => one.auditId === auditId).map((one) => [one.questionId, one.id]),
      );
      expect(audit.answers.map(({ id }) => id).sort()).toEqual([...latest.values()].sort());
      expect(audit.status === 'completed').toBe(submitted.some(({ id }) => id === auditId));

      if (audit.status === 'completed') return;
      const question = audit.questions.find(({ id }) => latest.has(id) === revises);
      if (question) return answer(auditId, question.id, value);
      if (revises) return;
      await tablet.app.dispatch(queueCompletion(auditId));
      submitted.push({ id: auditId, completedAt: server.now, completedBy: auditor.id });
    }

    try {
      for (const { deed, layer, value, pause } of steps) {
        while (tablet.app.getState().session.status !== 'signedIn') await signInAs(auditor);
        const state = tablet.app.getState();
        expect(selectHeldAudits(state).filter(({ assigneeId }) => assigneeId !== auditor.id)).toEqual([]);
        expect(selectEntries(state).filter(({ refusal }) => refusal)).toEqual([]);

        if (deed === 'restart') await tablet.restart();
        else if (deed === 'changeUser') await signInAs(auditors.find((other) => other !== auditor)!);
        else if (deed === 'toggleSignal') tablet.device.setOnline(!tablet.device.online);
        else if (deed === 'retry') tablet.app.dispatch(sendingAsked());
        else await work(auditor.audits[layer]!, value, deed === 'revise');
        if (!pause) continue;
        await tablet.settle();
        server.setTime(addTime(server.now, 20_000));
      }

      faults.length = 0;
      await tablet.settle();
      if (syncsLate) server.setTime(addTime(server.now, 8 * HOUR));
      await plant.admin.get('/me/audits');
      for (const each of auditors) {
        await signInAs(each);
        await tablet.drain();
      }
    } finally {
      tablet.app.end();
    }

    const rows = (table: string) => server.db(table).where({ plantId: plant.id });
    const fails = given
      .filter(({ value }) => value === 'no')
      .map(({ auditId, questionId }) => ({ auditId, questionId }));
    expect(given).not.toEqual([]);
    expect(inOrder(await rows('answers').select(Object.keys(given[0]!)))).toEqual(inOrder(given));
    expect(inOrder(await rows('findings').select('auditId', 'questionId'))).toEqual([
      ...new Set(inOrder(fails)),
    ]);
    expect(
      inOrder(await rows('audits').where({ status: 'completed' }).select('id', 'completedAt', 'completedBy')),
    ).toEqual(inOrder(submitted));
    expect(tablet.device.keysOn('outbox')).toEqual([]);
  },
);
