import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { dependencies } from '@/server/package.json';

const ROOT = path.join(__dirname, '../..');
const NOT_FOR_PRODUCTION = /^(dev|test|bench)\/|@tierwalk\/dev|\.test\.tsx?$/;

/** The files that went into a folder's bundles, by their source maps. Metro's paths start at the root. */
function sourcesIn(folder: string): string[] {
  return readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .map((name) => path.join(folder, name))
    .flatMap((map) =>
      JSON.parse(readFileSync(path.join(ROOT, map), 'utf8')).sources.map((source: string) =>
        source.startsWith('.') ? path.join(map, '..', source) : source.replace(ROOT, '').replace(/^\//, ''),
      ),
    );
}

const BUNDLES = [
  { name: 'server', folder: 'server/dist', entry: 'server/src/main.ts' },
  ...['web', 'ios', 'android'].map((name) => ({
    name,
    folder: `test/production/dist/_expo/static/js/${name}`,
    entry: 'index.tsx',
  })),
];

for (const { name, folder, entry } of BUNDLES) {
  test(`the ${name} bundle holds nothing from dev/ or test/`, () => {
    const sources = sourcesIn(folder);
    expect(sources).toEqual(expect.arrayContaining([entry, 'domain/src/refusals.ts']));
    expect(sources.filter((source) => NOT_FOR_PRODUCTION.test(source))).toEqual([]);
  });
}

test('the server loads only packages that it declares, so it runs when installed alone', () => {
  const bundle = readFileSync(path.join(ROOT, 'server/dist/main.js'), 'utf8');
  const loaded = bundle.match(/(?<=\b(?:require|require\.resolve|import)\(["`])(@[^/]+\/)?[^/"`]+/g)!;
  expect(loaded).toContain('express');
  expect(loaded.filter((name) => !isBuiltin(name) && !(name in dependencies))).toEqual([]);
});
