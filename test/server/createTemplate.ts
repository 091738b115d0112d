import { randomBytes } from 'node:crypto';
import { createDatabase, siblingDatabaseUrl } from '../../dev/server/databases';
import { connect } from '../../server/src/db/connection';
import { migrate } from '../../server/src/db/migrate';

/** Migrates one database for the run. Each test file clones it. */
export default async function createTemplate() {
  const name = `tierwalk_test_${randomBytes(6).toString('hex')}`;
  process.env.TEMPLATE_DATABASE = name;
  await createDatabase(name);
  const db = connect(siblingDatabaseUrl(name));
  await migrate(db).finally(() => db.destroy());
}
