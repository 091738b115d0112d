import {
  areaChange,
  newAreasInput,
  plantChange,
  plantInput,
  shiftChange,
  shiftInput,
} from '@tierwalk/domain';
import { onePage } from '../../db/paging';
import { route } from '../../http/route';
import { addAreas, changeArea } from './areas';
import { changePlant } from './changePlant';
import { createPlant } from './createPlant';
import { describeReadiness } from './readiness';
import { addShift, changeShift } from './shifts';
import { listTimeZones } from './timeZones';

export const plantRoutes = [
  route({
    method: 'get',
    path: '/time-zones',
    access: 'account',
    handler: async ({ now }) => onePage(listTimeZones(now)),
  }),
  route({ method: 'post', path: '/plants', access: 'account', input: plantInput, handler: createPlant }),
  route({ method: 'patch', path: '/plant', access: 'admin', input: plantChange, handler: changePlant }),
  route({ method: 'get', path: '/plant/readiness', access: 'admin', handler: describeReadiness }),
  route({ method: 'post', path: '/shifts', access: 'admin', input: shiftInput, handler: addShift }),
  route({ method: 'patch', path: '/shifts/:id', access: 'admin', input: shiftChange, handler: changeShift }),
  route({ method: 'post', path: '/areas', access: 'admin', input: newAreasInput, handler: addAreas }),
  route({ method: 'patch', path: '/areas/:id', access: 'admin', input: areaChange, handler: changeArea }),
];
