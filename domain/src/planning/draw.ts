import type { Question } from '../api/questions';
import type { PlantDate } from '../time/dates';
import type { Layer } from '../vocabulary';

export type DrawableQuestion = Pick<
  Question,
  'id' | 'version' | 'active' | 'areaIds' | 'layers' | 'alwaysAsk' | 'alwaysAskUntil'
>;

export function qualifies(
  question: Pick<Question, 'active' | 'areaIds' | 'layers'>,
  layer: Layer,
  areaId: string,
): boolean {
  return question.active && question.layers.includes(layer) && question.areaIds.includes(areaId);
}

export function isAlwaysAsked(
  { alwaysAsk, alwaysAskUntil }: Pick<Question, 'alwaysAsk' | 'alwaysAskUntil'>,
  date: PlantDate,
): boolean {
  return alwaysAsk && (alwaysAskUntil === null || date <= alwaysAskUntil);
}

interface DrawRequest<Q> {
  /** The questions that qualify. */
  bank: readonly Q[];
  count: number;
  date: PlantDate;
  /** By question id: when it was last answered, or last drawn for a live audit, in milliseconds. */
  lastUsed: ReadonlyMap<string, number>;
  /** Questions to ask again, to see whether a fix held. */
  recheckIds: ReadonlySet<string>;
  /** The draw that this one replaces. Its questions win ties, so an edit changes no more than it must. */
  previousIds: readonly string[];
  random: () => number;
}

/** Always-ask questions and rechecks come first and are all asked. The least recently used fill the rest. */
export function drawQuestions<Q extends DrawableQuestion>({
  bank,
  count,
  date,
  lastUsed,
  recheckIds,
  previousIds,
  random,
}: DrawRequest<Q>): Q[] {
  const ranked = bank
    .map((question) => {
      const previous = previousIds.indexOf(question.id);
      return {
        question,
        priority: isAlwaysAsked(question, date) ? 2 : Number(recheckIds.has(question.id)),
        used: lastUsed.get(question.id) ?? 0,
        tie: previous >= 0 ? previous - previousIds.length : random(),
      };
    })
    .sort((a, b) => b.priority - a.priority || a.used - b.used || a.tie - b.tie);
  return ranked
    .filter(({ priority }, place) => priority > 0 || place < count)
    .map(({ question }) => question);
}
