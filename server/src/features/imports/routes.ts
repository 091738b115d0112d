import { IMPORT_TOO_LARGE, importInput, LIMITS } from '@tierwalk/domain';
import { route } from '../../http/route';
import { importQuestions, previewImport } from './importQuestions';

const upload = { maxBytes: LIMITS.importBytes, tooLarge: IMPORT_TOO_LARGE };

export const importRoutes = [
  route({
    method: 'post',
    path: '/imports/questions/preview',
    access: 'admin',
    upload,
    snapshot: true,
    input: importInput,
    handler: (context, { options }) => previewImport(context, options),
  }),
  route({
    method: 'post',
    path: '/imports/questions',
    access: 'admin',
    upload,
    input: importInput,
    handler: (context, { options }) => importQuestions(context, options),
  }),
];
