import type { Recheck } from '../api/findings';
import type { Draw } from '../sync/batch';
import type { PlantDate } from '../time/dates';
import { addTime, DAY, type Instant, later } from '../time/instants';
import { type DrawableQuestion, drawQuestions } from './draw';
import type { IssuedAudit } from './reconcile';

/** How long before its window an audit gets its questions, which is how far ahead a device can work offline. */
export const DRAW_AHEAD = DAY;

type Drawable = Pick<
  IssuedAudit,
  'status' | 'drawId' | 'questionCount' | 'periodStart' | 'windowStart' | 'windowEnd'
>;

export function isDueForDraw(audit: Drawable & Pick<IssuedAudit, 'cancelledAt'>, now: Instant): boolean {
  const isNear = audit.windowEnd > now && addTime(audit.windowStart, -DRAW_AHEAD) <= now;
  return isNear && !audit.cancelledAt && audit.status !== 'completed';
}

interface ScheduleDraws<A> {
  /** One schedule's audits that are due for a draw, whether or not they have one. */
  audits: readonly A[];
  needsDraw: (audit: A) => boolean;
  bank: readonly DrawableQuestion[];
  /** The draws that those audits hold, by id. */
  held: ReadonlyMap<string, Draw>;
  lastAnswered: ReadonlyMap<string, number>;
  rechecks: readonly Pick<Recheck, 'questionId' | 'wanted' | 'held'>[];
  today: PlantDate;
  random: () => number;
  newId: () => string;
}

const contentOf = ({ questionIds, versions }: Draw): string => [questionIds, versions].join();

/** Draws in window order. A question that one audit holds counts, for the next, as just answered. */
export function drawInOrder<A extends Drawable>(schedule: ScheduleDraws<A>): { audit: A; draw: Draw }[] {
  const { needsDraw, bank, rechecks, today, random } = schedule;
  const lastUsed = new Map(schedule.lastAnswered);
  const timesHeld = new Map<string, number>();
  const hold = (audit: A, draw: Draw | undefined): void => {
    if (audit.status === 'excused') return;
    for (const id of draw?.questionIds ?? []) {
      lastUsed.set(id, Math.max(lastUsed.get(id) ?? 0, Date.parse(audit.windowEnd)));
      timesHeld.set(id, (timesHeld.get(id) ?? 0) + 1);
    }
  };
  const drawOf = ({ drawId }: A): Draw | undefined => schedule.held.get(drawId ?? '');

  const audits = [...schedule.audits].sort((a, b) => a.windowStart.localeCompare(b.windowStart));
  for (const audit of audits) if (!needsDraw(audit)) hold(audit, drawOf(audit));

  return audits.filter(needsDraw).map((audit) => {
    const previous = drawOf(audit);
    const owed = rechecks.filter(
      ({ questionId, wanted, held }) => held + (timesHeld.get(questionId) ?? 0) < wanted,
    );
    const questions = drawQuestions({
      bank,
      count: audit.questionCount,
      date: later(audit.periodStart, today),
      lastUsed,
      recheckIds: new Set(owed.map(({ questionId }) => questionId)),
      previousIds: previous?.questionIds ?? [],
      random,
    });
    const draw = {
      id: schedule.newId(),
      questionIds: questions.map(({ id }) => id),
      versions: questions.map(({ version }) => version),
    };
    hold(audit, draw);
    return { audit, draw: previous && contentOf(previous) === contentOf(draw) ? previous : draw };
  });
}
