import { execFileSync } from 'node:child_process';
import vectors from './fixtures/vectors.json';

// The expected values were computed with Python's zoneinfo.
const { tzdata, ...expected } = vectors;

describe.each([
  ['UTC', 0],
  ['Pacific/Chatham', -825],
  ['America/Los_Angeles', 480],
])('with the server in %s', (TZ, offset) => {
  const output = execFileSync(process.execPath, ['--import', 'tsx', require.resolve('./printVectors')], {
    env: { ...process.env, TZ },
  });
  const computed = JSON.parse(output.toString());

  test.each(Object.entries(expected))('every vector of %s holds', (kind, cases) => {
    expect(computed.processOffset).toBe(offset);
    expect(computed[kind]).toEqual(cases);
  });
});
