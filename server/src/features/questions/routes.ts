import { randomUUID } from 'node:crypto';
import { questionInput } from '@tierwalk/domain';
import { route } from '../../http/route';
import { editPlan } from '../planning/replan';
import { saveVersions } from './saveVersions';

export const questionRoutes = [
  route({
    method: 'post',
    path: '/questions',
    access: 'admin',
    input: questionInput,
    handler: async (context, input) => {
      const question = { ...input, id: randomUUID(), plantId: context.plant.id, version: 1 };
      await editPlan(context, () => saveVersions(context, [question]));
      return question;
    },
  }),
];
