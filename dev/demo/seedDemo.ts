import { addTime, DAY, type Instant, periodsToPlan } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { findAccount } from '../../server/src/db/acrossPlants';
import { found } from '../../server/src/db/sql';
import { listShifts } from '../../server/src/features/plants/queries';
import type { Services } from '../../server/src/services';
import type { TestLogin } from '../server/welcome';
import { DEMO_PASSWORD, emailOf, PARTS, PEOPLE } from './cast';
import { playHistory } from './history';
import { setUpPlant, trialEndFrom } from './setUp';

const HISTORY = 8 * 7 * DAY;

async function seed(tx: Knex.Transaction, { photos }: Services, now: Instant): Promise<void> {
  console.log('Making the demo plant and its eight weeks of history. This happens once.');
  const firstDay = addTime(now, -HISTORY);
  const stage = await setUpPlant(tx, firstDay, now);
  // History stops where the present shift began, which leaves that shift's audits to walk.
  const [shift] = periodsToPlan(stage(now).zone, 'L1', await listShifts(tx), now, now);
  await playHistory(stage, photos, firstDay, found(shift).windowStart);
  await tx('plants').update({ morningRoundAt: addTime(now, -DAY) });
  await tx('notices').update({ mailPending: false });
  await tx('notices')
    .where('at', '<', addTime(now, -2 * DAY))
    .update({ readAt: now });
}

/** Makes the demo plant, whole or not at all, unless it is there. A trial that has run out starts again. */
export async function seedDemo(services: Services): Promise<TestLogin[]> {
  const { db, clock } = services;
  const now = clock.now();
  const admin = await findAccount(db, emailOf('admin'));
  if (admin)
    await db('plants')
      .where({ id: admin.plantId })
      .where('trialEndsAt', '<', now)
      .update({ trialEndsAt: trialEndFrom(now) });
  else await db.transaction((tx) => seed(tx, services, now));
  return PARTS.map((part) => ({ who: PEOPLE[part].who, email: emailOf(part), password: DEMO_PASSWORD }));
}
