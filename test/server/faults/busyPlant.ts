import { isInside, LAYERS, type WalkableAudit } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { insertPerson } from '../insertPerson';
import { addQuestion, newPlant } from '../stories';

export const QUESTIONS = 5;

/** A plant in which each auditor has an area, with an open audit on every layer. One question alerts a team of one. */
export async function busyPlant(url: string, db: Knex, size: number, clock: () => string) {
  const places = Array.from({ length: size }, (_, place) => place);
  const plant = await newPlant(url, {
    shifts: [{ name: 'All day', start: '00:00', end: '00:00' }],
    areas: places.map((place) => ({ name: `Line ${place}` })),
  });
  const addPerson = () => insertPerson({ db, url, now: clock() }, plant);
  const auditors = await Promise.all(places.map(addPerson));
  const engineer = await addPerson();

  const team = await plant.admin.post('/teams', { name: 'Quality', memberIds: [engineer.id] });
  const alerting = await addQuestion(plant, { alertTeamIds: [team.id] });
  for (let count = 1; count < QUESTIONS; count++) await addQuestion(plant);
  await plant.admin.post('/schedules/bulk', {
    areaIds: plant.areas.map(({ id }) => id),
    layers: LAYERS.map((layer) => ({
      layer,
      assigneeIds: auditors.map(({ id }) => id),
      questionCount: QUESTIONS,
    })),
  });

  const now = clock();
  const walkers = await Promise.all(
    auditors.map(async (auditor) => {
      const { items }: { items: WalkableAudit[] } = await auditor.get('/me/audits?from=2000-01-01');
      return { auditor, audits: items.filter((audit) => isInside(audit, now)) };
    }),
  );
  return { plant, engineer, alerting, walkers, now };
}
