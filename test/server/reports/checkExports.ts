import {
  describeGap,
  describeRechecks,
  describeRecurring,
  formatDone,
  formatHours,
  formatShare,
  totalCounts,
} from '@tierwalk/domain';
import { readCsv, readPdf, readXlsx } from '../readFiles';
import { tally } from './recount';

const countsInRow = (counts) =>
  `${counts.done} ${counts.missed} ${counts.excused} ${counts.syncedLate} ${formatDone(counts)}`;
const howMany = (rows, title: string, value: string) => rows.filter((row) => row[title] === value).length;
const sum = (rows, title: string) => rows.reduce((total, row) => total + Number(row[title]), 0);

function asInCsv([title, value]) {
  if (!(value instanceof Date)) return [title, String(value ?? '')];
  const minute = new Date(Math.round(value.getTime() / 60_000) * 60_000).toISOString().replace('T', ' ');
  return [title, minute.slice(0, title.endsWith('(plant time)') ? 16 : 10)];
}

async function readBothFormats(get, kind: string) {
  const rows = readCsv(await get(`/exports/${kind}.csv`));
  const workbook = await readXlsx(await get(`/exports/${kind}.xlsx`));
  expect(workbook.map((row) => Object.fromEntries(Object.entries(row).map(asInCsv)))).toEqual(rows);
  return rows;
}

async function checkPack(get, counted, total, findings) {
  const { text } = await readPdf(await get('/exports/evidence.pdf'));
  const { completion, gaps, recurring } = await get('/reports');
  const { people } = await get('/reports/people');
  const report = await get('/reports/findings');
  const { opened, closed, closedInTime, judged } = counted.findingCounts;
  const printed = [
    `${formatDone(total)} Done ${total.excused} excused ${total.syncedLate} synced late`,
    `${total.missed} Missed ${total.done} done`,
    `${counted.areaGaps.length + counted.questionGaps.length} Coverage gaps`,
    `${Object.keys(counted.recurring).length} Recurring 3 fails`,
    `${opened} Findings opened ${closed} closed`,
    `${formatShare(closedInTime, judged)} Closed in time ${closedInTime} of ${judged}`,
    `${formatHours(report.medianHoursToContain)} To contain Median ${formatHours(report.medianHoursToClose)}`,
    ...gaps.areas.map((gap) => `${gap.areaName} ${gap.layer} ${describeGap(gap)}`),
    ...recurring.map((issue) => `${issue.questionText} ${describeRecurring(issue)}`),
    ...[...report.unclosedByAge, ...Object.values(report.pareto).flat()]
      .filter(({ count }) => count > 0)
      .map(({ label, count }) => `${label} ${count}`),
    ...(report.rechecks.count > 0 ? [describeRechecks(report.rechecks)] : []),
  ];
  expect(printed.filter((words) => !text.includes(` ${words} `))).toEqual([]);
  for (const row of completion)
    expect(text).toMatch(new RegExp(`${row.week.slice(5)} · [^%]+ ${countsInRow(row)}`));
  for (const row of people)
    expect(text).toMatch(
      new RegExp(`${row.personName} ${row.layer} (Never|–|[^:]+:\\d\\d) ${countsInRow(row)}`),
    );
  expect(text.match(/F-\d+ Is guard \d/g) ?? []).toEqual(
    findings.map((row) => `${row.Finding} ${row.Question.slice(0, 10)}`),
  );
  expect(text.match(/(?<=Recheck: )(Held \d of \d|Failed again)/g) ?? []).toEqual(
    findings.map((row) => row.Recheck).filter(Boolean),
  );
}

/** The spreadsheets and the evidence pack agree with a recount, with the screens and with each other. */
export async function checkExports(get, counted) {
  const total = totalCounts(Object.values(counted.completion));
  const audits = await readBothFormats(get, 'audits');
  expect({
    done: howMany(audits, 'Status', 'Completed'),
    missed: howMany(audits, 'Status', 'Missed'),
    excused: howMany(audits, 'Status', 'Excused'),
    syncedLate: howMany(audits, 'Synced late', 'Yes'),
  }).toEqual(total);

  const answers = await readBothFormats(get, 'answers');
  expect(tally(answers, (row) => row.Result.replace('/', '').toLowerCase())).toEqual(counted.results);
  expect(sum(audits, 'Answers')).toBe(answers.length);

  const findings = await readBothFormats(get, 'findings');
  expect(counted.findingCounts).toMatchObject({
    opened: findings.length,
    closed: howMany(findings, 'Status', 'Closed'),
  });
  expect(tally(findings, (row) => row.Category || null)).toEqual(counted.pareto.category);
  expect(tally(findings, (row) => row.Cause.toLowerCase() || null)).toEqual(counted.pareto.cause);

  await checkPack(get, counted, total, findings);
}
