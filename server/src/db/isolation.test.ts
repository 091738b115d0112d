import { serverForTests } from '@/test/server/harness';
import { findPlant } from './acrossPlants';
import { inPlant, PLANT_ROLE, type PlantScope } from './plantTransaction';
import { sql } from './sql';

const server = serverForTests();

const OURS = `c.relkind = 'r' and c.relnamespace = 'public'::regnamespace`;
const PLANT_TABLES = `select c.oid, c.relname, a.attnum from pg_class c
  join pg_attribute a on a.attrelid = c.oid and a.attname = 'plant_id' where ${OURS}`;
const names = async (query: string) =>
  (await sql<{ name: string }>(server.db, query)).map(({ name }) => name).sort();

test('every table is under row-level security, or out of a plant’s reach', async () => {
  const reachable = `select relname as name from pg_class c where ${OURS} and has_table_privilege('${PLANT_ROLE}', c.oid, 'select')`;
  expect(await names(reachable)).toEqual(expect.arrayContaining(['answers', 'findings', 'sessions']));
  expect(await names(`${reachable} and not relrowsecurity`)).toEqual([]);
});

test('every plant table has the plant’s policy, and no other', async () => {
  const unguarded = await names(`
    select t.relname as name from (${PLANT_TABLES}) t join pg_class c using (oid)
    where not c.relrowsecurity or not coalesce((
      select bool_and(pg_get_expr(polqual, polrelid) like '(plant_id = %tierwalk.plant_id%') from pg_policy where polrelid = t.oid), false)`);
  expect(unguarded).toEqual([]);
});

test('every key from one plant table to another includes the plant', async () => {
  const keys = `with t as (${PLANT_TABLES}) select k.conname as name from pg_constraint k
    join t source on source.oid = k.conrelid join t target on target.oid = k.confrelid`;
  expect((await names(keys)).length).toBeGreaterThan(20);
  expect(await names(`${keys} where k.conkey[1] <> source.attnum or k.confkey[1] <> target.attnum`)).toEqual(
    [],
  );
});

test('only a person’s own credentials point at a plant’s rows without carrying the plant', async () => {
  const loose =
    await names(`with t as (${PLANT_TABLES}) select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid in (select oid from t where relname <> 'users') and conrelid not in (select oid from t)`);
  expect(loose).toEqual([]);
});

test('a query that forgets its filter neither sees, writes nor points at another plant', async () => {
  const [ours, theirs] = [await server.newPlant(), await server.newPlant()];
  const inOurs = async <T>(work: (scope: PlantScope) => Promise<T>) =>
    inPlant(server.db, (await findPlant(server.db, ours.id))!, server.now, work);

  expect(await inOurs(({ tx }) => tx('users').pluck('id'))).toEqual([ours.admin.id]);
  expect(await inOurs(({ tx }) => tx('sessions').pluck('user_id'))).toEqual([ours.admin.id]);
  const area = { name: 'Paint line', ownerUserId: theirs.admin.id };
  await expect(inOurs(({ tx }) => tx('areas').insert({ ...area, plantId: theirs.id }))).rejects.toThrow(
    'row-level security',
  );
  await expect(inOurs(({ tx }) => tx('areas').insert(area))).rejects.toThrow('foreign key');
});
