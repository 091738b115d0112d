// Each report's figures, counted the slow and obvious way from a plant's rows, with none of the reports' own code.
import { format, parseISO } from 'date-fns';
import type { Knex } from 'knex';

const DAY = 86_400_000;
const elapsed = (from: string, to: string) => Date.parse(to) - Date.parse(from);
const days = (from: string, to: string) => elapsed(from, to) / DAY;
const count = (rows, test) => rows.filter(test).length;

/** Gives an object with one summary for each key. */
export function tally(rows, keyOf, summary: (rows: any[]) => unknown = (group) => group.length) {
  const keys = [...new Set(rows.map(keyOf))];
  return Object.fromEntries(keys.map((key) => [key, summary(rows.filter((row) => keyOf(row) === key))]));
}

function median(values: number[]) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return sorted.length === 0 ? null : (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export async function readRows(db: Knex, plantId: string, today: string) {
  const all = (table: string) => db(table).where({ plantId });
  const audits = await all('audits').whereNull('cancelledAt');
  const answers = await all('answers').where('isCurrent', true).orderBy('answeredAt');
  return {
    today,
    audits,
    answers: answers.map((answer) => ({
      ...answer,
      areaId: audits.find(({ id }) => id === answer.auditId).areaId,
    })),
    findings: await all('findings'),
    areas: await all('areas'),
    questions: await all('question_versions'),
  };
}

const isDone = ({ status }) => status === 'completed';
const auditCounts = (audits) => ({
  done: count(audits, isDone),
  missed: count(audits, ({ status }) => status === 'missed'),
  excused: count(audits, ({ status }) => status === 'excused'),
  syncedLate: count(audits, ({ syncedLate }) => syncedLate),
});
const sameCheck = (one, other) => one.questionId === other.questionId && one.areaId === other.areaId;

export function recount(
  rows: Awaited<ReturnType<typeof readRows>>,
  { from, to, layer }: { from: string; to: string; layer?: string },
) {
  const layers = layer ? [layer] : ['L1', 'L2', 'L3'];
  const inLayer = (row) => layers.includes(row.layer);
  const inRange = (date: string | null) => date !== null && from <= date && date <= to;
  const audits = rows.audits.filter(
    (audit) => inLayer(audit) && audit.periodStart <= to && audit.periodEnd >= from,
  );
  const settled = audits.filter(({ status }) => ['completed', 'missed', 'excused'].includes(status));
  const checks = rows.answers.filter(({ result }) => result !== 'na');
  const fails = checks.filter((answer) => inLayer(answer) && answer.result === 'fail');
  const findings = rows.findings.filter(inLayer);
  const opened = findings.filter(({ openedOn }) => inRange(openedOn));
  const findingOf = ({ findingId }) => rows.findings.find(({ id }) => id === findingId);
  const weekOf = ({ periodEnd }) => format(parseISO(periodEnd < to ? periodEnd : to), "RRRR-'W'II");

  function recurring({ questionId }) {
    const own = fails.filter((fail) => fail.questionId === questionId && fail.answeredOn <= to);
    const dates = own.map(({ answeredOn }) => answeredOn);
    const first = dates.find(
      (date, place) => inRange(dates[place + 2] ?? null) && days(date, dates[place + 2]) <= 29,
    );
    if (!first) return [];
    const since = first < from ? first : from;
    const counts = (answer) =>
      inLayer(answer) &&
      answer.questionId === questionId &&
      since <= answer.answeredOn &&
      answer.answeredOn <= to;
    const run = own.filter(counts).map(findingOf);
    const closedBefore = (fail) =>
      run.some((other) => sameCheck(fail, other) && other.closedAt && other.closedAt < fail.openedAt);
    const figures = {
      since,
      failCount: run.length,
      askedCount: count(checks, counts),
      failedAfterClosure: run.some(closedBefore),
    };
    return [[questionId, { ...figures, areas: tally(run, ({ areaId }) => areaId) }]];
  }

  function recheck([finding]) {
    const since = checks.filter((check) => sameCheck(check, finding) && check.answeredAt >= finding.closedAt);
    const asked = since.slice(0, finding.recheckCount);
    const failed = asked.find(({ result }) => result === 'fail');
    return {
      wanted: finding.recheckCount,
      held: failed ? asked.indexOf(failed) : asked.length,
      failedFindingId: failed?.findingId ?? null,
    };
  }

  function passedByL1(finding) {
    const untouchedAt = (at: string) =>
      [finding.containedAt, finding.closedAt].every((moved) => !moved || at <= moved);
    return checks.some(
      (check) =>
        check.layer === 'L1' &&
        check.result === 'pass' &&
        sameCheck(check, finding) &&
        Math.abs(days(check.answeredAt, finding.openedAt)) <= 1 &&
        untouchedAt(check.answeredAt),
    );
  }

  function isFast({ id, startedAt, completedAt }) {
    const questions = count(rows.answers, ({ auditId }) => auditId === id);
    return questions >= 5 && elapsed(startedAt, completedAt) < 3000 * questions;
  }

  const allowed = ({ severity }) => ({ critical: 1, high: 3, medium: 7, low: 14 })[severity];
  const hoursTo = (moment: string) =>
    median(opened.filter((f) => f[moment]).map((f) => Math.max(0, 24 * days(f.openedAt, f[moment]))));
  const ages = findings
    .filter(({ status }) => status !== 'closed')
    .map(({ openedOn }) => days(openedOn, rows.today));
  const stateOf = (audit) =>
    isDone(audit) && findings.some(({ auditId }) => auditId === audit.id)
      ? 'findings'
      : ({ completed: 'done', missed: 'missed', excused: 'excused' }[audit.status] ?? 'due');
  const completed = audits.filter(isDone);

  return {
    completion: tally(settled, (audit) => `${audit.layer} ${weekOf(audit)}`, auditCounts),
    areaGaps: rows.areas
      .flatMap(({ id }) => layers.map((each) => `${id} ${each}`))
      .filter((pair) => !completed.some((audit) => `${audit.areaId} ${audit.layer}` === pair)),
    questionGaps: rows.questions
      .map(({ questionId }) => questionId)
      .filter(
        (id) =>
          !checks.some((check) => check.questionId === id && inLayer(check) && inRange(check.answeredOn)),
      ),
    recurring: Object.fromEntries(rows.questions.flatMap(recurring)),
    cells: tally(
      audits,
      (audit) => `${audit.areaId} ${audit.shiftId} ${audit.periodStart}`,
      ([audit]) => stateOf(audit),
    ),
    people: tally(settled, (audit) => `${audit.assigneeId} ${audit.layer}`, auditCounts),
    lastAudits: tally(
      rows.audits.filter(inLayer).filter(isDone),
      (audit) => `${audit.completedBy} ${audit.layer}`,
      (own) =>
        own
          .map(({ completedAt }) => completedAt)
          .sort()
          .at(-1),
    ),
    findingCounts: {
      opened: opened.length,
      closed: count(opened, ({ status }) => status === 'closed'),
      closedInTime: count(opened, (f) => f.closedOn && days(f.openedOn, f.closedOn) <= allowed(f)),
      judged: count(opened, (f) => f.closedOn || days(f.openedOn, rows.today) > allowed(f)),
    },
    medianHours: [hoursTo('containedAt'), hoursTo('closedAt')],
    unclosedByAge: [
      [0, 7],
      [8, 14],
      [15, 30],
      [31, 999],
    ].map(([min, max]) => count(ages, (age) => min <= age && age <= max)),
    pareto: {
      area: tally(opened, ({ areaId }) => areaId),
      category: tally(
        opened,
        (f) => rows.questions.find(({ questionId }) => questionId === f.questionId).category,
      ),
      cause: tally(opened, ({ cause }) => cause),
    },
    rechecks: tally(
      findings.filter((f) => f.recheckCount && inRange(f.closedOn)),
      ({ id }) => id,
      recheck,
    ),
    failRates: tally(
      checks.filter(({ auditId }) => completed.some(({ id }) => id === auditId)),
      (check) => `${check.areaId} ${check.layer}`,
      (own) => ({ checks: own.length, fails: count(own, ({ result }) => result === 'fail') }),
    ),
    results: tally(
      rows.answers.filter(({ auditId }) => audits.some(({ id }) => id === auditId)),
      ({ result }) => result,
    ),
    completedCount: completed.length,
    disagreements: count(
      fails.map(findingOf),
      (f) => f.layer !== 'L1' && inRange(f.openedOn) && passedByL1(f),
    ),
    fastAudits: count(completed, isFast),
  };
}
