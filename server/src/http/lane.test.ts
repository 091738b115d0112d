import { setImmediate } from 'node:timers/promises';
import { createLane } from './lane';

test('work waits for its turn, and a failure gives its place up', async () => {
  const lane = createLane(2);
  const running: ((error: Error) => void)[] = [];
  const outcomes = Promise.allSettled([
    lane(() => new Promise((_, fail) => running.push(fail))),
    lane(() => new Promise((_, fail) => running.push(fail))),
  ]);
  const third = jest.fn(async () => 'sent');
  const waiting = lane(third);
  await setImmediate();
  expect(third).not.toHaveBeenCalled();

  running[0](new Error('The reader left'));
  expect(await waiting).toBe('sent');
  running[1](new Error('The reader left'));
  expect((await outcomes).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});
