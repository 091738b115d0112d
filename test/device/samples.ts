import { randomUUID } from 'node:crypto';
import { parseInput, type Question, questionInput, type WalkableAudit } from '@tierwalk/domain';
import { FIXED_PLANT, FIXED_USER } from '@/dev/device/fixedSignIn';

const areaId = FIXED_PLANT.areas[0]!.id;

/** A high-severity question that expects "yes". */
export function aQuestion(question: Partial<Question> = {}): Question {
  const usual = {
    text: 'Is the first-off part signed?',
    answerType: 'yes_no',
    expected: 'yes',
    severity: 'high',
    areaIds: [areaId],
    layers: ['L1'],
  };
  return {
    id: randomUUID(),
    plantId: FIXED_PLANT.id,
    version: 1,
    ...parseInput(questionInput, { ...usual, ...question }),
    ...question,
  };
}

/** "Check 1?", "Check 2?" and so on. */
export const someQuestions = (count: number) =>
  Array.from({ length: count }, (_, place) => aQuestion({ text: `Check ${place + 1}?` }));

/** The fixed user's L1 audit of Press 1 on the day shift that is open at NOW, with three questions. */
export function anAudit(audit: Partial<WalkableAudit> = {}): WalkableAudit {
  return {
    id: randomUUID(),
    scheduleId: randomUUID(),
    layer: 'L1',
    areaId,
    shiftId: FIXED_PLANT.shifts[0]!.id,
    assigneeId: FIXED_USER.id,
    periodKey: '2026-11-03#Day',
    periodStart: '2026-11-03',
    periodEnd: '2026-11-03',
    windowStart: '2026-11-03T11:00:00.000Z',
    windowEnd: '2026-11-03T19:00:00.000Z',
    status: 'scheduled',
    drawId: randomUUID(),
    startedAt: null,
    startedBy: null,
    completedAt: null,
    completedBy: null,
    syncedLate: false,
    cancelledAt: null,
    excusedAt: null,
    excusedBy: null,
    excuseReason: null,
    handedAt: null,
    handedBy: null,
    handedFrom: null,
    questions: audit.questions ?? someQuestions(3),
    answers: [],
    unclosedFindings: [],
    ...audit,
  };
}
