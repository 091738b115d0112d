import {
  field,
  fieldRefusal,
  LIMITS,
  type Page,
  type PageQuery,
  type Team,
  type TeamInput,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { onDuplicate } from '../../db/clashes';
import { type Order, pageOf } from '../../db/paging';
import { requireIds } from '../../db/references';
import { found } from '../../db/sql';

const MEMBER_IDS = `array(
  select user_id from team_members join users on users.id = user_id
  where team_id = teams.id order by display_name, user_id) as member_ids`;

const BY_NAME: Order<Team> = {
  direction: 'asc',
  keys: [{ column: 'name', key: 'name', schema: field.text(LIMITS.name) }],
};

function teams(tx: Knex): Knex.QueryBuilder {
  return tx('teams').select('id', 'plantId', 'name', tx.raw(MEMBER_IDS)).where({ active: true });
}

export function listTeams(tx: Knex, page: PageQuery): Promise<Page<Team>> {
  return pageOf(teams(tx), BY_NAME, page);
}

export async function getTeam(tx: Knex, id: string): Promise<Team> {
  return found<Team>(await teams(tx).where({ id }).first());
}

/** Creates a team, or replaces its name and members. */
export async function saveTeam(tx: Knex, id: string, { name, memberIds }: TeamInput): Promise<Team> {
  await requireIds(tx, 'users', 'memberIds', memberIds);
  await tx('teams')
    .insert({ id, name })
    .onConflict(['plantId', 'id'])
    .merge(['name'])
    .catch(onDuplicate(fieldRefusal('team_exists', 'name')));
  await tx('team_members').where({ teamId: id }).delete();
  if (memberIds.length > 0)
    await tx('team_members').insert(memberIds.map((userId) => ({ teamId: id, userId })));
  return getTeam(tx, id);
}

/** Its row stays, since versions of questions name it. Without members it alerts nobody. */
export async function removeTeam(tx: Knex, id: string): Promise<Team> {
  const team = await getTeam(tx, id);
  await tx('teams').where({ id }).update({ active: false });
  await tx('team_members').where({ teamId: id }).delete();
  return team;
}
