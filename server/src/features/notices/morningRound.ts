import type { TickScope } from '../../db/plantTransaction';
import { sendDigest } from './digest';
import { remindOfLongerAudits } from './reminders';
import { isRunning, morningOf } from './timing';

/** What is done once a day, at the first chance from 08:00 on. */
export async function morningRound(scope: TickScope): Promise<void> {
  const { tx, now, plant } = scope;
  const { morningRoundAt } = plant;
  const morning = morningOf(scope);
  if (!isRunning(scope) || now < morning || (morningRoundAt && morningRoundAt >= morning)) return;
  const isFirst = await tx('plants').where({ morningRoundAt }).update({ morningRoundAt: now });
  if (!isFirst) return;
  await remindOfLongerAudits(scope);
  await sendDigest(scope, morningRoundAt ?? plant.createdAt);
}
