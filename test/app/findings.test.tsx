import { fireEvent, screen } from '@testing-library/react-native';
import { FIXED_USER, fixedId } from '@/dev/device/fixedSignIn';
import { page } from '../device/replies';
import { anAudit, aQuestion } from '../device/samples';
import { tap, type } from './gestures';
import { renderApp, settle } from './harness';

const question = aQuestion({ text: 'Is the red bin locked and tagged?' });
const at = '2026-11-02T12:42:00.000Z';
const answer = {
  id: fixedId(40),
  questionId: question.id,
  questionVersion: 1,
  value: 'no',
  result: 'fail',
  partNumber: '48213-B',
  photoIds: [],
  answeredAt: at,
  answeredBy: FIXED_USER.id,
};
const opened = {
  id: fixedId(41),
  kind: 'opened',
  to: 'open',
  note: 'Lock is missing.',
  byName: 'Day supervisor',
  at,
};
const finding = {
  id: fixedId(42),
  number: 142,
  questionId: question.id,
  questionText: question.text,
  reading: null,
  areaName: 'Press 1',
  layer: 'L1',
  severity: 'high',
  ownerId: FIXED_USER.id,
  ownerName: FIXED_USER.displayName,
  dueDate: '2026-11-02',
  status: 'open',
  question,
  answer,
  events: [opened],
};

test('an owner opens a finding from the list and contains it, with a note', async () => {
  let stored = finding;
  const app = await renderApp('/findings', {
    replies: {
      'GET /findings': page([finding]),
      'GET /findings/counts': { unclosed: 1, mine: 1, overdue: 1 },
      'GET /findings/categories': page([]),
      'GET /findings/:id': () => stored,
      'POST /findings/:id/transition': ({ body }) => {
        stored = {
          ...finding,
          status: body.to,
          events: [opened, { ...opened, ...body, id: fixedId(43), kind: 'moved' }],
        };
        return stored;
      },
    },
  });
  const moves = () => app.callsTo(`POST /findings/${finding.id}/transition`);
  expect(await screen.findByRole('radio', { name: 'Overdue 1' })).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('button', { name: /F-142/ }));
  expect(await screen.findByText('Day supervisor · 2 Nov 07:42')).toBeOnTheScreen();

  await tap('Contain');
  expect(await screen.findByText('Note required')).toBeOnTheScreen();
  expect(moves()).toEqual([]);

  await type('Note (required)', 'Bin moved to the cage.');
  await tap('Contain');
  expect(await screen.findByText('Bin moved to the cage.')).toBeOnTheScreen();
  await settle();
  expect(moves()).toMatchObject([
    { body: { from: 'open', to: 'contained', note: 'Bin moved to the cage.' } },
  ]);
});

test('an owner closes a finding that is due today, and has its fix checked', async () => {
  const dueToday = { ...finding, dueDate: '2026-11-03' };
  const app = await renderApp(`/findings/${finding.id}`, {
    replies: { 'GET /findings/:id': dueToday, 'POST /findings/:id/transition': dueToday },
  });
  expect(await screen.findByText('Due today')).toBeOnTheScreen();
  await tap(/On closing/);
  fireEvent.press(screen.getByRole('switch', { name: 'Check that the fix holds' }));
  await tap('Done');
  await type('Note (required)', 'New lock fitted.');
  await tap('Close finding');

  expect(app.callsTo(`POST /findings/${finding.id}/transition`)).toMatchObject([
    { body: { to: 'closed', recheckCount: 3 } },
  ]);
});

test('an audit in the list opens its record', async () => {
  const record = {
    ...anAudit({
      status: 'completed',
      questions: [question],
      startedAt: at,
      completedAt: '2026-11-02T12:48:00.000Z',
    }),
    areaName: 'Press 1',
    personName: 'Day supervisor',
    findingCount: 1,
    answers: [answer],
    revisions: [],
    otherQuestions: [],
    findings: [finding],
    names: {},
  };
  const app = await renderApp('/audits?layer=L1', {
    replies: { 'GET /audits': page([record]), 'GET /audits/:id': record },
  });
  fireEvent.press(await screen.findByRole('button', { name: /1 finding/ }));

  expect(await screen.findByText('Answered No, expected Yes')).toBeOnTheScreen();
  expect(screen.getByText('6 min')).toBeOnTheScreen();
  expect(app.callsTo('GET /audits').map(({ query }) => query)).toContainEqual(
    expect.objectContaining({ layer: 'L1', from: '2026-10-05', to: '2026-11-03' }),
  );
});
