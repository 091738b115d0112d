import { createDatabase, siblingDatabaseUrl } from '../../dev/server/databases';
import { migrate } from '../../server/src/db/migrate';
import { newDatabaseName } from './processes';

/** Migrates one database for the run. Each test file clones it. */
export default async function createTemplate() {
  const name = newDatabaseName();
  process.env.TEMPLATE_DATABASE = name;
  await createDatabase(name);
  await migrate(siblingDatabaseUrl(name));
}
