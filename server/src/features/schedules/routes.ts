import { randomUUID } from 'node:crypto';
import { type Schedule, scheduleInput } from '@tierwalk/domain';
import { found } from '../../db/sql';
import { route } from '../../http/route';
import { editPlan } from '../planning/replan';
import { saveSchedules } from './saveSchedules';

export const scheduleRoutes = [
  route({
    method: 'post',
    path: '/schedules',
    access: 'admin',
    input: scheduleInput,
    handler: async (context, input) => {
      const schedule = { ...input, id: randomUUID(), plantId: context.plant.id };
      await editPlan(context, () => saveSchedules(context, [schedule]));
      return schedule;
    },
  }),
  route({
    method: 'put',
    path: '/schedules/:id',
    access: 'admin',
    input: scheduleInput,
    handler: async (context, input) => {
      const { tx, id } = context;
      const fixed = found(
        await tx<Schedule>('schedules').where({ id }).first('id', 'plantId', 'layer', 'areaId'),
      );
      const schedule = { ...input, ...fixed };
      await editPlan(context, () => saveSchedules(context, [schedule]));
      return schedule;
    },
  }),
];
