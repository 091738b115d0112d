import { bulkScheduleInput, scheduleChange, scheduleInput } from '@tierwalk/domain';
import { route } from '../../http/route';
import { addSchedule, changeSchedule, scheduleInBulk } from './editSchedules';
import { listWithOutlook, previewSchedule } from './outlook';

export const scheduleRoutes = [
  route({ method: 'get', path: '/schedules', access: 'admin', handler: listWithOutlook }),
  route({ method: 'post', path: '/schedules', access: 'admin', input: scheduleInput, handler: addSchedule }),
  route({
    method: 'put',
    path: '/schedules/:id',
    access: 'admin',
    input: scheduleChange,
    handler: changeSchedule,
  }),
  route({
    method: 'post',
    path: '/schedules/bulk',
    access: 'admin',
    input: bulkScheduleInput,
    handler: scheduleInBulk,
  }),
  route({
    method: 'post',
    path: '/schedules/preview',
    access: 'admin',
    openWhenExpired: true,
    snapshot: true,
    input: scheduleInput,
    handler: previewSchedule,
  }),
];
