import { fireEvent, screen } from '@testing-library/react-native';
import { planColumns } from '@tierwalk/domain';
import { fixedId } from '@/dev/device/fixedSignIn';
import { choose, tap } from './gestures';
import { renderApp, settle } from './harness';

const range = { from: '2026-10-05', to: '2026-11-03' };
const counts = { done: 199, missed: 1, excused: 4, syncedLate: 2 };
const press = { areaId: fixedId(41), areaName: 'Press 1' };
const redBin = { questionId: fixedId(42), questionText: 'Is the red bin locked?' };
const layOut = (view) => fireEvent(view, 'layout', { nativeEvent: { layout: { width: 340 } } });
const paramsOf = (path: string) => Object.fromEntries(new URLSearchParams(path.split('?')[1]));

test('Reports draws the bars, and a recurring issue opens the fails that it counted', async () => {
  const report = {
    ...range,
    completion: [{ layer: 'L1', week: '2026-W45', ...counts }],
    gaps: { areas: [{ ...press, layer: 'L3', reason: 'no_schedule', missed: 0 }], questions: [] },
    recurring: [
      {
        ...redBin,
        since: '2026-09-28',
        failCount: 3,
        askedCount: 38,
        areas: [{ ...press, failCount: 3 }],
        failedAfterClosure: true,
      },
    ],
  };
  const app = await renderApp('/reports', { replies: { 'GET /reports': report } });
  layOut(await screen.findByTestId('week-chart'));

  expect(screen.getByText('99%')).toBeVisible();
  expect(screen.getByLabelText('L1 by week: 199 done · 1 missed · 4 excused · 2 synced late')).toBeVisible();
  expect(screen.getByText('No schedule')).toBeVisible();
  fireEvent.press(
    screen.getByText('Press 1 (3) · asked 38 times · failed again after closure · since 28 Sep'),
  );
  await settle();
  expect(paramsOf(app.path())).toEqual({
    question: redBin.questionId,
    from: '2026-09-28',
    to: range.to,
    standing: 'true',
  });
});

test('a phone pages the grid by week, and a hole says why', async () => {
  const grid = ({ query }) => {
    const columns = planColumns(query, 'L1');
    const cells = columns.map(() => ({ state: 'closed', reason: 'Retooling' }));
    return { ...query, columns, rows: [{ ...press, shiftId: null, label: 'Press 1 · Day', cells }] };
  };
  const app = await renderApp('/reports/plan', { replies: { 'GET /reports/plan': grid } });
  layOut(await screen.findByTestId('plan'));
  await screen.findByLabelText(/Tue 3 Nov/);
  expect(screen.getByRole('button', { name: 'Later' })).toBeDisabled();

  await tap('Earlier');
  fireEvent.press(await screen.findByLabelText('Press 1 · Day, Wed 21 Oct. Closed: Retooling'));
  expect(await screen.findByText('Retooling')).toBeVisible();
  expect(app.callsTo('GET /reports/plan').at(-1).query).toEqual({
    from: '2026-10-21',
    to: '2026-10-27',
    layer: 'L1',
  });
});

test('a leader who has never audited is listed as such', async () => {
  const people = [
    { personId: fixedId(43), personName: 'Plant leader', layer: 'L3', ...counts, lastAuditAt: null },
  ];
  const app = await renderApp('/reports/people', {
    replies: { 'GET /reports/people': { ...range, people } },
  });

  fireEvent.press(await screen.findByText('Last audit: Never'));
  await settle();
  expect(paramsOf(app.path())).toEqual({ ...range, layer: 'L3', person: fixedId(43) });
});

test('the Pareto turns to causes, and a bar opens its findings', async () => {
  const report = {
    ...range,
    opened: 4,
    closed: 3,
    closedInTime: 3,
    judged: 4,
    medianHoursToContain: null,
    medianHoursToClose: 60,
    unclosedByAge: [],
    pareto: { area: [], category: [], cause: [{ key: 'machine', label: 'Machine', count: 4 }] },
    rechecks: { count: 0, latest: [] },
  };
  const app = await renderApp('/reports/findings', { replies: { 'GET /reports/findings': report } });
  expect(await screen.findByLabelText('75% In time, 3 of 4')).toBeVisible();

  await choose('Cause');
  fireEvent.press(await screen.findByText('Machine'));
  await settle();
  expect(paramsOf(app.path())).toEqual({ ...range, cause: 'machine' });
});

test('too few audits say nothing about whether they are real', async () => {
  const none = { count: 0, latest: [] };
  const report = { ...range, auditCount: 3, failRates: [], disagreements: none, fastAudits: none };
  await renderApp('/reports/integrity', { replies: { 'GET /reports/integrity': report } });

  expect(await screen.findByText('Too few audits to say')).toBeVisible();
  expect(screen.queryByText('Very fast audits')).toBeNull();
});
