import {
  activeOnly,
  type Area,
  type AreaChange,
  fieldRefusal,
  type NewAreasInput,
  type Page,
  repeatedName,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { onDuplicate } from '../../db/clashes';
import { onePage } from '../../db/paging';
import { requireIds } from '../../db/references';
import { found } from '../../db/sql';
import type { MemberContext } from '../../http/route';
import { editPlan } from '../planning/replan';
import { extendQuestions } from '../questions/edits';
import { copySchedules } from '../schedules/editSchedules';
import { findPerson } from '../users/queries';
import { requireActiveCount } from './activeCount';
import { AREA_COLUMNS, listAreas } from './queries';

const nameTaken = (field: string) =>
  onDuplicate(fieldRefusal('invalid', field, 'Another area has this name'));

const idsOf = (areas: Area[]): string[] => areas.map(({ id }) => id);

async function requireOwner(tx: Knex, id: string): Promise<void> {
  const owner = await findPerson(tx, 'ownerUserId', id);
  if (!owner.active)
    throw fieldRefusal('invalid', 'ownerUserId', 'This person has been deactivated. Choose another owner.');
}

export function insertAreas(tx: Knex, areas: NewAreasInput['areas'], ownerUserId: string): Promise<Area[]> {
  return tx('areas')
    .insert(areas.map(({ name }) => ({ name, ownerUserId })))
    .returning(AREA_COLUMNS)
    .catch(nameTaken('areas'));
}

export function addAreas(context: MemberContext, input: NewAreasInput): Promise<Page<Area>> {
  const { tx, actor } = context;
  const { areas, ownerUserId = actor.id, likeAreaId, askPlantWide } = input;
  return editPlan(context, async () => {
    const present = activeOnly(await listAreas(tx));
    const repeat = repeatedName([...present, ...areas]);
    if (repeat)
      throw fieldRefusal('invalid', 'areas', `The plant already has an area named “${repeat.name}”`);
    await requireOwner(tx, ownerUserId);
    const items = await insertAreas(tx, areas, ownerUserId);
    await requireActiveCount(tx, 'areas', 'areas');
    if (likeAreaId) {
      await requireIds(tx, 'areas', 'likeAreaId', [likeAreaId]);
      await extendQuestions(context, [likeAreaId], idsOf(items));
      await copySchedules(context, likeAreaId, idsOf(items));
    } else if (askPlantWide) await extendQuestions(context, idsOf(present), idsOf(items));
    return onePage(items);
  });
}

export function changeArea(context: MemberContext, change: AreaChange): Promise<Area> {
  const { tx, id } = context;
  return editPlan(context, async () => {
    if (change.ownerUserId) await requireOwner(tx, change.ownerUserId);
    // Setting the id keeps an empty change from being an empty update.
    const [area]: Area[] = await tx('areas')
      .where({ id })
      .update({ id, ...change })
      .returning(AREA_COLUMNS)
      .catch(nameTaken('name'));
    await requireActiveCount(tx, 'areas', 'active');
    return found(area);
  });
}
