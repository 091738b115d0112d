import { createDatabase, siblingDatabaseUrl } from '../../dev/server/databases';
import { connect } from '../../server/src/db/connection';
import { migrate } from '../../server/src/db/migrate';
import { newDatabaseName } from './processes';

/** Migrates one database for the run. Each test file clones it. */
export default async function createTemplate() {
  const name = newDatabaseName();
  process.env.TEMPLATE_DATABASE = name;
  await createDatabase(name);
  const db = connect(siblingDatabaseUrl(name));
  await migrate(db).finally(() => db.destroy());
}
