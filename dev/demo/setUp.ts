import { randomUUID } from 'node:crypto';
import { addTime, DAY, type Instant, type Plant, type Schedule, type User } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { enterPlant, type PlantRow } from '../../server/src/db/plantTransaction';
import { found } from '../../server/src/db/sql';
import { USER_COLUMNS } from '../../server/src/db/userColumns';
import { hashPassword } from '../../server/src/features/accounts/passwords';
import { editPlan } from '../../server/src/features/planning/replan';
import { createPlant } from '../../server/src/features/plants/createPlant';
import { firstVersion } from '../../server/src/features/questions/edits';
import { saveVersions } from '../../server/src/features/questions/saveVersions';
import { saveSchedules } from '../../server/src/features/schedules/saveSchedules';
import type { ChangeScope } from '../../server/src/http/route';
import { AREAS, DEMO_PASSWORD, emailOf, type Part, PARTS, PEOPLE, SHIFTS, SUPERVISORS, TEAMS } from './cast';
import { QUESTIONS } from './questions';

/** The plant at a moment of its history, with one of its people acting: by default the admin. */
export type Stage = (now: Instant, userId?: string | null) => ChangeScope;
type IdOf = (part: Part) => string;

export const trialEndFrom = (now: Instant): Instant => addTime(now, 21 * DAY);

async function addPeople(tx: Knex, parts: Part[], createdAt: Instant): Promise<User[]> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const rows = parts.map((part) => {
    const { who, ...person } = PEOPLE[part];
    return { ...person, email: emailOf(part), passwordHash, createdAt };
  });
  return tx('users').insert(rows).returning(tx.raw(USER_COLUMNS));
}

async function addBank(scope: ChangeScope, plant: Plant, idOf: IdOf): Promise<void> {
  const teamIds = { Quality: randomUUID(), Maintenance: randomUUID(), Safety: randomUUID() };
  for (const name of Object.keys(TEAMS) as (keyof typeof TEAMS)[]) {
    await scope.tx('teams').insert({ id: teamIds[name], name });
    await scope
      .tx('team_members')
      .insert(TEAMS[name].map((part) => ({ teamId: teamIds[name], userId: idOf(part) })));
  }
  const teamOfCategory: Record<string, string> = { Machine: teamIds.Maintenance, Safety: teamIds.Safety };
  const versions = QUESTIONS.map(({ areas, ...question }) =>
    firstVersion(plant.id, {
      ...question,
      areaIds: plant.areas.filter(({ name }) => areas?.includes(name) ?? true).map(({ id }) => id),
      alertTeamIds: [teamOfCategory[question.category ?? ''] ?? teamIds.Quality],
    }),
  );
  await saveVersions(scope, versions);
}

function schedulesOf(plant: Plant, idOf: IdOf): Schedule[] {
  const byShift = SUPERVISORS.map((part, index) => ({
    shiftId: found(plant.shifts[index]).id,
    assigneeIds: [idOf(part)],
  }));
  return AREAS.flatMap(({ layers, anyShift }, index) => {
    const managers = (['manager', 'maintenance', 'admin'] as const).map(idOf);
    const staffing = {
      L1: {
        questionCount: 8,
        assigneeIds: [idOf(anyShift ?? 'lead')],
        shiftAssignees: anyShift ? [] : byShift,
      },
      L2: { questionCount: 10, assigneeIds: [...managers.slice(index % 3), ...managers.slice(0, index % 3)] },
      L3: { questionCount: 8, assigneeIds: [idOf('leader')] },
    };
    const place = {
      plantId: plant.id,
      areaId: found(plant.areas[index]).id,
      active: true,
      shiftIds: null,
      shiftAssignees: [],
    };
    return layers.map((layer) => ({ ...place, id: randomUUID(), layer, ...staffing[layer] }));
  });
}

/** Sets the plant up as its admin would have on its first day. */
export async function setUpPlant(tx: Knex.Transaction, firstDay: Instant, present: Instant): Promise<Stage> {
  const people = await addPeople(tx, ['admin'], firstDay);
  const userOf = (part: Part): User => found(people.find(({ email }) => email === emailOf(part)));
  const idOf: IdOf = (part) => userOf(part).id;

  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const plant = await createPlant(
    { db: tx, actor: userOf('admin'), now: firstDay },
    { name: 'Riverside plant', timeZone, shifts: SHIFTS, areas: AREAS },
  );
  const [row] = await tx<PlantRow>('plants')
    .update({ trialEndsAt: trialEndFrom(present) })
    .where('id', plant.id)
    .returning('*');
  const scope = await enterPlant(tx, found(row), firstDay);
  const colleagues = PARTS.filter((part) => part !== 'admin');
  people.push(...(await addPeople(tx, colleagues, firstDay)));
  const stage: Stage = (now, userId) => ({
    ...scope,
    now,
    today: scope.zone.wallTimeAt(now).date,
    actor: people.find(({ id }) => id === userId) ?? userOf('admin'),
    sendMailSoon: () => undefined,
  });

  await editPlan(scope, async () => {
    for (const { name, owner } of AREAS)
      await tx('areas')
        .where({ name })
        .update({ ownerUserId: idOf(owner) });
    await addBank(stage(firstDay), plant, idOf);
    await saveSchedules(scope, schedulesOf(plant, idOf));
  });
  return stage;
}
