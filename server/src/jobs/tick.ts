import { Readable } from 'node:stream';
import { allPlants } from '../db/acrossPlants';
import { inPlant, type TickedPlant, type TickScope } from '../db/plantTransaction';
import { pruneCodes, pruneSessions } from '../features/accounts/prune';
import { warnOfEnd } from '../features/billing/notices';
import { lookUpPayments } from '../features/billing/settle';
import { sendWaitingMail } from '../features/mail/sendWaitingMail';
import { announceDueFindings } from '../features/notices/dueFindings';
import { mailNotices } from '../features/notices/mailNotices';
import { morningRound } from '../features/notices/morningRound';
import { remindOfShiftAudits } from '../features/notices/reminders';
import { catchUp } from '../features/planning/replan';
import { announceDeletions } from '../features/users/deletionNotices';
import type { Services } from '../services';

// Every step works from what the database holds. It may be repeated, or run by two processes at once.
type PlantStep = (scope: TickScope) => Promise<unknown>;
type Step = (services: Services) => Promise<unknown>;

/** These come first, since a payment may change what a plant is due. */
const STEPS_ACROSS_PLANTS: Step[] = [pruneSessions, pruneCodes, lookUpPayments];

/** These run in each plant's transaction, once its audits are up to date. */
const PLANT_STEPS: PlantStep[] = [
  announceDeletions,
  announceDueFindings,
  remindOfShiftAudits,
  // These two lock the plant, so they come last.
  morningRound,
  warnOfEnd,
];

/** These end each tick, and also run on `sendMailSoon`. What they cannot send waits for the next tick. */
const MAIL_STEPS: Step[] = [mailNotices, sendWaitingMail];

/** Leaves most of the pool's connections to requests. */
const PLANTS_AT_ONCE = 3;

async function runSteps(steps: readonly Step[], services: Services): Promise<void> {
  for (const step of steps)
    await step(services).catch((err: unknown) => services.log.error({ err, step: step.name }, 'job failed'));
}

async function tickPlant(plant: TickedPlant, { db, clock, log }: Services): Promise<void> {
  const now = clock.now();
  try {
    await catchUp(db, plant, now);
    await inPlant(db, plant, now, async (scope) => {
      for (const step of PLANT_STEPS) await step({ ...scope, plant });
    });
  } catch (err) {
    log.error({ err, plantId: plant.id }, 'tick failed for a plant');
  }
}

let lastMailRun = Promise.resolve();

/** Runs take turns, so when this resolves, no mail that was waiting is still on its way out. */
export function runMailSteps(services: Services): Promise<void> {
  return (lastMailRun = lastMailRun.then(() => runSteps(MAIL_STEPS, services)));
}

/** Does whatever has fallen due in any plant. One plant's fault stops no other. */
export async function tick(services: Services): Promise<void> {
  await runSteps(STEPS_ACROSS_PLANTS, services);
  const plants = Readable.from(await allPlants(services.db));
  await plants.forEach((plant) => tickPlant(plant, services), { concurrency: PLANTS_AT_ONCE });
  await runMailSteps(services);
}
