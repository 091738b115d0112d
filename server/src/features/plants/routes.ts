import { plantInput } from '@tierwalk/domain';
import { route } from '../../http/route';
import { createPlant } from './createPlant';

export const plantRoutes = [
  route({ method: 'post', path: '/plants', access: 'account', input: plantInput, handler: createPlant }),
];
