import { serverForTests } from '@/test/server/harness';
import { addQuestion, addSchedule, nextAudit, START, walkItems } from '@/test/server/stories';
import { findPlant } from './acrossPlants';
import { inPlant } from './plantTransaction';
import { sql } from './sql';

const server = serverForTests();

const HISTORY = /^(answers|audits|draws|findings|finding_events|notices)/;
/** Partial indexes that hold few rows, however old the plant is. */
const SMALL_INDEXES = /unclosed|not_completed/;

const stepsOf = (step: any): any[] => [step, ...(step.Plans ?? []).flatMap(stepsOf)];

function readsWholePlant(step: any) {
  const source = step['Node Type'] === 'Seq Scan' ? step['Relation Name'] : step['Index Name'];
  return HISTORY.test(source) && !SMALL_INDEXES.test(source) && !step['Index Cond']?.includes(' AND ');
}

test('no plan that PostgreSQL keeps from a new database reads a plant’s whole history', async () => {
  const plant = await server.newPlant();
  await addQuestion(plant);
  await addSchedule(plant);
  await plant.admin.post('/sync', { items: walkItems(await nextAudit(plant.admin), START, () => 'no') });

  // The pool hands back the connection that was used last, with the statements prepared on it.
  const plans = await inPlant(server.db, (await findPlant(server.db, plant.id))!, START, async ({ tx }) => {
    await tx.raw('set local plan_cache_mode = force_generic_plan');
    const statements = await sql<any>(
      tx,
      `select name, cardinality(parameter_types) from pg_prepared_statements where name !~ 'throttles'`,
    );
    const wholeReads: Record<string, unknown[]> = {};
    for (const { name, cardinality } of statements) {
      const { rows } = await tx.raw(
        `explain (format json) execute ${name}(${Array(cardinality).fill('null')})`,
      );
      wholeReads[name] = stepsOf(rows[0]['QUERY PLAN'][0].Plan)
        .filter(readsWholePlant)
        .map((step) => step['Index Name'] ?? step['Relation Name']);
    }
    return wholeReads;
  });

  expect(plans).toMatchObject({ sync_records: [], open_findings: [] });
  expect(Object.entries(plans).filter(([, reads]) => reads.length > 0)).toEqual([]);
});
