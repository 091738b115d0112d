import { randomUUID } from 'node:crypto';
import {
  addTime,
  type AnswerItem,
  type Audit,
  CHOICES,
  DAY,
  DAYS_TO_CLOSE,
  type Finding,
  type Instant,
  type Layer,
  MINUTE,
  type Question,
  timeBetween,
} from '@tierwalk/domain';
import { found } from '../../server/src/db/sql';
import { withQuestionsAndAnswers } from '../../server/src/features/audits/queries';
import { moveFinding } from '../../server/src/features/findings/changes';
import type { PhotoStore } from '../../server/src/features/photos/photoStore';
import { savePhoto } from '../../server/src/features/photos/savePhoto';
import { editPlan } from '../../server/src/features/planning/replan';
import { syncItem, syncItems } from '../../server/src/features/sync/syncItems';
import type { ChangeScope } from '../../server/src/http/route';
import { type Chance, seededChance } from './chance';
import { notesOn } from './notes';
import { RED_BIN } from './questions';
import { redBinPhoto } from './redBinPhoto';
import type { Stage } from './setUp';

interface Play {
  stage: Stage;
  photos: PhotoStore;
  chance: Chance;
  /** Has something happen at its time, unless that is still to come. */
  later: (at: Instant, act: (at: Instant) => Promise<unknown>) => void;
}

type NamedAudit = Audit & { areaName: string };

const MISSED: Record<Layer, number> = { L1: 0.08, L2: 0.1, L3: 0.06 };
const FAILS: Record<Layer, number> = { L1: 0.007, L2: 0.03, L3: 0.04 };

function valueFor(chance: Chance, { answerType, expected, min, max }: Question, fails: boolean): string {
  if (answerType !== 'number')
    return found(CHOICES[answerType].find((choice) => (choice !== expected) === fails));
  const share = fails ? chance.between(-0.7, -0.3) : chance.between(0.2, 0.8);
  return (Number(min) + share * (Number(max) - Number(min))).toFixed(1);
}

async function photoOf(
  play: Play,
  scope: ChangeScope,
  question: Question,
  state: 'open' | 'locked',
): Promise<string[]> {
  return question.text === RED_BIN
    ? [(await savePhoto(scope, play.photos, {}, await redBinPhoto(state))).id]
    : [];
}

function followUp(play: Play, { id, number, ownerId, openedAt }: Finding, question: Question): void {
  const { stage, chance, later } = play;
  const { contained, closed, cause } = notesOn(question);
  const allowed = DAYS_TO_CLOSE[question.severity] * DAY;
  // Some stall at each step, so that there are always open, contained and overdue ones.
  const stall = (step: number): number => (number % 7 === step ? 18 * DAY : 0);
  const containedAt = addTime(openedAt, chance.between(0.02, 0.4) * allowed + stall(0));
  later(containedAt, (at) => moveFinding(stage(at, ownerId), id, { to: 'contained', note: contained }));
  later(addTime(containedAt, chance.between(0.2, 0.8) * allowed + stall(3)), async (at) => {
    const [afterPhotoId] = await photoOf(play, stage(at, ownerId), question, 'locked');
    const recheckCount = chance.happens(0.35) ? 3 : 0;
    await moveFinding(stage(at, ownerId), id, {
      to: 'closed',
      note: closed,
      cause,
      afterPhotoId,
      recheckCount,
    });
  });
}

async function walk(
  play: Play,
  { id: auditId, assigneeId, layer, areaName }: NamedAudit,
  submittedAt: Instant,
): Promise<void> {
  const { chance } = play;
  const scope = play.stage(submittedAt, assigneeId);
  const [audit] = await withQuestionsAndAnswers(
    scope.tx,
    await scope.tx<Audit>('audits').where('id', auditId),
  );
  const { questions } = found(audit);
  const partNumber = chance.pick(['48213-B', '48214-B', '51077-A', '60932-C']);
  const pace = chance.between(0.5, 1.4) * MINUTE;

  const answers: AnswerItem[] = [];
  for (const [place, question] of questions.entries()) {
    const fails = chance.happens(question.text === RED_BIN && areaName === 'Press 2' ? 0.06 : FAILS[layer]);
    answers.push({
      kind: 'answer',
      clientId: randomUUID(),
      auditId,
      questionId: question.id,
      questionVersion: question.version,
      value: valueFor(chance, question, fails),
      answeredAt: addTime(submittedAt, (place - questions.length) * pace),
      partNumber,
      ...(fails && { note: notesOn(question).seen, photoIds: await photoOf(play, scope, question, 'open') }),
    });
  }
  await syncItems(scope, [...answers, { kind: 'completion', auditId, answeredAt: submittedAt }]);
  if (!answers.some(({ note }) => note)) return;
  for (const finding of await scope.tx<Finding>('findings').where({ auditId }).orderBy('number')) {
    followUp(play, finding, found(questions.find(({ id }) => id === finding.questionId)));
  }
}

/** Plans the day, and decides what becomes of each audit that opens in it. */
async function beginDay(play: Play, now: Instant, decided: Set<string>): Promise<void> {
  const { stage, chance, later } = play;
  const { tx } = stage(now);
  await editPlan({ tx, now }, async () => undefined);
  const opening: NamedAudit[] = await tx('audits')
    .join('areas', 'areas.id', 'audits.areaId')
    .select('audits.*', 'areas.name as areaName')
    .where('windowEnd', '>', now)
    .where('windowStart', '<', addTime(now, DAY))
    .orderBy(['windowStart', 'layer', 'areas.name']);

  for (const audit of opening.filter(({ id }) => !decided.has(id))) {
    decided.add(audit.id);
    const at = addTime(
      audit.windowEnd,
      -chance.between(0.1, 0.9) *
        Math.min(timeBetween(audit.windowStart, audit.windowEnd), timeBetween(now, audit.windowEnd)),
    );
    if (audit.layer === 'L1' && chance.happens(0.02)) {
      const reason = chance.pick(['Die change', 'No orders', 'Planned maintenance']);
      later(at, () => syncItem(stage(at), { kind: 'excuse', auditId: audit.id, reason }));
    } else if (!chance.happens(MISSED[audit.layer])) later(at, () => walk(play, audit, at));
  }
  later(addTime(now, DAY), (next) => beginDay(play, next, decided));
}

/** Plays the plant's past, in order of time, through the code that serves real requests. */
export async function playHistory(
  stage: Stage,
  photos: PhotoStore,
  from: Instant,
  until: Instant,
): Promise<void> {
  const agenda: Parameters<Play['later']>[] = [];
  const later: Play['later'] = (at, act) => {
    if (at < until) agenda.splice(agenda.findLastIndex(([other]) => other <= at) + 1, 0, [at, act]);
  };
  await beginDay({ stage, photos, later, chance: seededChance(2291) }, from, new Set());
  for (let next = agenda.shift(); next; next = agenda.shift()) await next[1](next[0]);
}
