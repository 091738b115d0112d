import { act, screen } from '@testing-library/react-native';
import { addTime, HOUR, Refusal } from '@tierwalk/domain';
import { router } from 'expo-router';
import { aQuestion, someQuestions } from '../../device/samples';
import { NOW } from '../../device/testDevice';
import { choose, tap, tick, type } from '../gestures';
import { pass, settle } from '../harness';
import { answer, endWindow, openWalk, stampedInTime, type Walk } from './walking';

const valuesOn = ({ server }: Walk) => server.answers().map(({ value }) => value);

test('a choice is a draft until the question is left, by Next, Back, the strip or a link', async () => {
  const walk = await openWalk({ questions: someQuestions(4) });
  await choose('Yes');
  expect(valuesOn(walk)).toEqual([]);
  await tap('Next');
  await choose('No');
  await tap('Back');
  await tap('Question 3, not answered');
  await choose('Yes');
  await tap('Question 4, not answered');
  await choose('No');
  act(() => router.replace('/'));
  await settle();
  expect(valuesOn(walk)).toEqual(['yes', 'no', 'yes', 'no']);
});

test('Submit waits for an answer to every question, and leaves no draft behind', async () => {
  const { server, audit, app } = await openWalk({ questions: someQuestions(2) });
  await tap('Next');
  expect(screen.getByText('Choose an answer')).toBeVisible();
  await tap('Question 2, not answered');
  await answer('Yes');
  await pass(1000);
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();

  await tap('Go to question 1');
  await answer('Yes');
  await tap('Summary');
  await pass(1000);
  await tap('Submit');

  expect(screen.getByText('Audit submitted')).toBeVisible();
  expect(server.audit(audit.id).status).toBe('completed');
  expect(app.device.keysOn('drafts')).toEqual([]);
});

test('going back revises only what changed, and taking back a fail needs a note of its own', async () => {
  const walk = await openWalk();
  await choose('No');
  await type('Note', 'No tag on the part');
  await tap('Next');
  await tap('Back');
  expect(screen.getByText('Dana Reyes · due Fri 6 Nov')).toBeVisible();
  expect(screen.queryByText('Finding owner')).toBeNull();
  await choose('Yes');
  await answer('No');
  expect(valuesOn(walk)).toEqual(['no']);

  await tap('Back');
  await answer('Yes');
  expect(screen.getByText('Note required')).toBeVisible();
  await type('Why is it a pass now?', 'The tag was under the tray');
  await tap('Next');

  expect(valuesOn(walk)).toEqual(['no', 'yes']);
  expect(walk.server.findings()).toHaveLength(1);
});

test('a fail shows its reaction plan, and "Fixed on the spot" contains its finding', async () => {
  const question = aQuestion({
    guidance: 'A green tag',
    reactionPlan: 'Hold the parts',
    alwaysAsk: true,
    reference: '8D-2291',
  });
  const { server } = await openWalk({ questions: [question] });
  expect(screen.getByText('A green tag')).toBeVisible();
  expect(screen.getByText('8D-2291')).toBeVisible();
  expect(screen.queryByText('Hold the parts')).toBeNull();

  await choose('No');
  expect(screen.getByText('Hold the parts')).toBeVisible();
  await tick('Fixed on the spot');
  await tap('Next');
  expect(screen.getByText('Note required')).toBeVisible();
  await type('What was done?', 'The setter signed it');
  await tap('Next');

  expect(server.findings()).toMatchObject([{ status: 'contained' }]);
});

test('the window’s end queues the fail on screen with its own time, even with a note unfinished', async () => {
  const walk = await openWalk();
  await choose('No');
  await tick('Fixed on the spot');

  await endWindow(walk);

  expect(screen.getByText('This audit was missed')).toBeVisible();
  expect(stampedInTime(walk)).toEqual(['no']);
  expect(walk.server.findings()).toMatchObject([{ status: 'open' }]);
});

test('a fail that was on screen when the app ended is queued at a start after the window', async () => {
  const walk = await openWalk();
  await choose('No');
  walk.app.device.time.wall = () => Date.parse(walk.audit.windowEnd) + 48 * HOUR;
  await walk.restart('/');
  expect(stampedInTime(walk)).toEqual(['no']);
});

test('a refused answer is corrected after the window, and its audit still completes', async () => {
  const refused = { status: 422, body: new Refusal('invalid', { message: 'Check the part number.' }).body };
  const walk = await openWalk({ questions: someQuestions(1) });
  await walk.app.setOnline(false);
  await answer('Yes');
  await pass(1000);
  await tap('Submit');
  walk.app.replies['POST /sync'] = { results: [refused, refused] };
  act(() => walk.app.device.setOnline(true));
  await endWindow(walk);

  await walk.restart(`/walk/${walk.audit.id}?question=${walk.audit.questions[0]!.id}`);
  expect(screen.getByText('Check the part number.')).toBeVisible();
  await type('Part number', '48213-B');
  await tap('Send again');

  expect(walk.server.answers()).toMatchObject([{ partNumber: '48213-B' }]);
  expect(walk.server.audit(walk.audit.id)).toMatchObject({ status: 'completed', syncedLate: true });
});

test.each([
  ['This audit is not open yet', { windowStart: addTime(NOW, HOUR) }, {}],
  ['Subscribe to start audits', {}, { accessEndsAt: addTime(NOW, -HOUR) }],
  ['Audit submitted', { status: 'completed' as const }, {}],
])('an audit that cannot be walked says "%s"', async (title, audit, plant) => {
  await openWalk(audit, { plant });
  expect(screen.getByText(title)).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Yes' })).toBeNull();
});

test('an audit begun before the plant expired goes on', async () => {
  const begun = { status: 'in_progress' as const, startedAt: addTime(NOW, -2 * HOUR) };
  const walk = await openWalk(begun, { plant: { accessEndsAt: addTime(NOW, -HOUR) } });
  await answer('Yes');
  expect(valuesOn(walk)).toEqual(['yes']);
});

test('an excused audit can be walked after all, which voids the excuse', async () => {
  const { server, audit } = await openWalk({ status: 'excused', excuseReason: 'Line not running' });
  expect(screen.getByText('Line not running')).toBeVisible();
  await tap('Walk it anyway');
  await answer('Yes');
  expect(server.audit(audit.id).status).toBe('in_progress');
});
