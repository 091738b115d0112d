import {
  fieldRefusal,
  type Shift,
  SHIFT_NAME_TAKEN,
  type ShiftChange,
  type ShiftInput,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { onDuplicate } from '../../db/clashes';
import { found } from '../../db/sql';
import type { MemberContext } from '../../http/route';
import { editPlan } from '../planning/replan';
import { requireActiveCount } from './activeCount';

const nameTaken = (field: string) => onDuplicate(fieldRefusal('invalid', field, SHIFT_NAME_TAKEN));

export function insertShifts(tx: Knex, shifts: ShiftInput[], field: string): Promise<Shift[]> {
  return tx<Shift>('shifts').insert(shifts).returning('*').catch(nameTaken(field));
}

export function addShift(context: MemberContext, input: ShiftInput): Promise<Shift> {
  return editPlan(context, async () => {
    const [shift] = await insertShifts(context.tx, [input], 'name');
    await requireActiveCount(context.tx, 'shifts', 'name');
    return found(shift);
  });
}

export function changeShift(context: MemberContext, change: ShiftChange): Promise<Shift> {
  const { tx, id } = context;
  return editPlan(context, async () => {
    const [shift] = await tx<Shift>('shifts')
      .where({ id })
      .update({ id, ...change })
      .returning('*')
      .catch(nameTaken('name'));
    await requireActiveCount(tx, 'shifts', 'active');
    return found(shift);
  });
}
