import type { Knex } from 'knex';
import { connect } from './connection';
import { MIGRATIONS } from './migrations';
import { PLANT_ROLE } from './plantTransaction';

const migrationSource: Knex.MigrationSource<[string, string]> = {
  getMigrations: async () => Object.entries(MIGRATIONS),
  getMigrationName: ([name]) => name,
  getMigration: async ([name, statements]) => ({
    up: (db) => db.raw(statements),
    down: () => Promise.reject(new Error(`Migration ${name} cannot be undone. Restore a backup instead.`)),
  }),
};

// Roles belong to the cluster, not to a database or its backup, so every start makes sure of this one.
// Another database's server may be doing the same just then, hence the exception handlers.
const PREPARE_ROLE = `
do $$
declare guarded regclass;
begin
  begin
    if to_regrole('${PLANT_ROLE}') is null then create role ${PLANT_ROLE} nologin; end if;
  exception when duplicate_object or unique_violation then null;
  end;
  begin
    set local role ${PLANT_ROLE};
    reset role;
  exception when insufficient_privilege then grant ${PLANT_ROLE} to current_user;
  end;
  for guarded in select oid from pg_class where relrowsecurity and relnamespace = current_schema()::regnamespace loop
    if not has_table_privilege('${PLANT_ROLE}', guarded, 'select') then
      execute format('grant select, insert, update, delete on %s to ${PLANT_ROLE}', guarded);
    end if;
  end loop;
end $$`;

/** Brings the schema up to date in one transaction. A second process waits for the first. */
export async function migrate(databaseUrl: string): Promise<void> {
  // A pool of its own: Knex's migrator switches off the mapping of names for the pool that it runs on.
  const db = connect(databaseUrl);
  try {
    await db.transaction(async (tx) => {
      await tx.raw(`select pg_advisory_xact_lock(hashtext('tierwalk migrations'))`);
      await tx.migrate.latest({ migrationSource });
      await tx.raw(PREPARE_ROLE);
    });
  } finally {
    await db.destroy();
  }
}
