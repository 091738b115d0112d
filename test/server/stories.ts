// Steps that many tests share. They use only the public API, so they work against any running server.
import { randomUUID } from 'node:crypto';
import type { Plant, Question, User, WalkableAudit } from '@tierwalk/domain';
import { type ApiClient, apiClient } from './client';

/** A Tuesday, 08:30 in Detroit: the day shift is open. */
export const START = '2026-11-03T13:30:00.000Z';

export const THREE_SHIFTS = [
  { name: 'Day', start: '06:00', end: '14:00' },
  { name: 'Swing', start: '14:00', end: '22:00' },
  { name: 'Night', start: '22:00', end: '06:00' },
];

export interface Person extends ApiClient {
  id: string;
  email: string;
  password: string;
}

export interface TestPlant extends Plant {
  admin: Person;
  /** The first area's id. */
  areaId: string;
}

export function newLogin() {
  return { email: `${randomUUID()}@plant.test`, password: randomUUID() };
}

export async function signUp(url: string, displayName = 'Quality manager'): Promise<Person> {
  const login = newLogin();
  const { token, user }: { token: string; user: User } = await apiClient(url).post('/auth/sign-up', {
    ...login,
    displayName,
  });
  return { ...apiClient(url, token), ...login, id: user.id };
}

export async function newPlant(url: string, setup: object = {}): Promise<TestPlant> {
  const admin = await signUp(url);
  const plant: Plant = await admin.post('/plants', {
    name: 'Riverside plant',
    timeZone: 'America/Detroit',
    shifts: THREE_SHIFTS,
    areas: [{ name: 'Press 1' }, { name: 'Weld cell' }],
    ...setup,
  });
  return { ...plant, admin, areaId: plant.areas[0]!.id };
}

/** A high-severity question that expects "yes", in every area and layer. */
export function addQuestion(plant: TestPlant, question: object = {}): Promise<Question> {
  return plant.admin.post('/questions', {
    text: 'Is the first-off part signed?',
    answerType: 'yes_no',
    expected: 'yes',
    severity: 'high',
    alertTeamIds: [],
    areaIds: plant.areas.map(({ id }) => id),
    layers: ['L1', 'L2', 'L3'],
    active: true,
    ...question,
  });
}

/** Questions from "Check 1" on. */
export async function addBank(plant: TestPlant, size: number) {
  for (let number = 1; number <= size; number++) await addQuestion(plant, { text: `Check ${number}` });
}

/** An L1 schedule for the first area, given to the admin. */
export function addSchedule(plant: TestPlant, schedule: object = {}) {
  return plant.admin.post('/schedules', {
    layer: 'L1',
    areaId: plant.areaId,
    assigneeIds: [plant.admin.id],
    questionCount: 12,
    active: true,
    ...schedule,
  });
}

/** The person's earliest unfinished audit, which is the open one if any is. */
export async function nextAudit(person: ApiClient, layer = 'L1'): Promise<WalkableAudit> {
  const { items }: { items: WalkableAudit[] } = await person.get('/me/audits');
  return items.find((audit) => audit.layer === layer && ['scheduled', 'in_progress'].includes(audit.status))!;
}

/** Gives someone, by default the admin, an open audit of one question. */
export async function giveAudit(
  plant: TestPlant,
  { auditor = plant.admin, layer = 'L1', wording = {} } = {},
) {
  const question = await addQuestion(plant, wording);
  const schedule = await addSchedule(plant, { layer, assigneeIds: [auditor.id] });
  return { question, schedule, audit: await nextAudit(auditor, layer) };
}

/** The body of `POST /answers`, which is also a sync item. */
export function answerTo(
  audit: WalkableAudit,
  place: number,
  value: string,
  answeredAt: string,
  details: object = {},
) {
  const { id: questionId, version: questionVersion } = audit.questions[place]!;
  return {
    kind: 'answer',
    clientId: randomUUID(),
    auditId: audit.id,
    drawId: audit.drawId,
    questionId,
    questionVersion,
    value,
    answeredAt,
    ...details,
  };
}

/** The sync items of a whole walk. Each question passes unless `valueOf` gives it another value. */
export function walkItems(
  audit: WalkableAudit,
  at: string,
  valueOf: (question: Question) => string | undefined = () => undefined,
) {
  const answers = audit.questions.map((question, place) =>
    answerTo(
      audit,
      place,
      valueOf(question) ?? String(question.expected ?? question.min ?? question.max),
      at,
    ),
  );
  return [...answers, { kind: 'completion', auditId: audit.id, drawId: audit.drawId, answeredAt: at }];
}
