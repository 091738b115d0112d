import { LAYERS } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { hashPassword } from '@/server/src/features/accounts/passwords';
import { issueToken } from '@/server/src/features/accounts/sessions';
import { apiClient } from './client';
import { newLogin, type Person, type TestPlant } from './stories';

/** Adds a signed-in auditor who holds every layer, without the round of an invite. */
export async function insertPerson(
  { db, url, now }: { db: Knex; url: string; now: string },
  plant: TestPlant,
  person: object = {},
): Promise<Person> {
  const { email, password } = newLogin();
  const account = { plantId: plant.id, email, passwordHash: await hashPassword(password), createdAt: now };
  const [user] = await db('users').insert(
    { ...account, displayName: 'Day supervisor', role: 'auditor', layers: LAYERS, ...person },
    ['id', 'email'],
  );
  return { ...apiClient(url, await issueToken(db, user.id, now)), ...user, password };
}
