import {
  bulkQuestionChange,
  questionEdit,
  questionInput,
  questionsQuery,
  SHEET_FORMATS,
  starterSetInput,
} from '@tierwalk/domain';
import { onePage } from '../../db/paging';
import { route } from '../../http/route';
import { changeQuestions, createQuestion, editQuestion } from './edits';
import { exportBank } from './exportBank';
import { listQuestions, loadQuestion, loadVersions } from './queries';
import { addStarterSet, offerStarterSet } from './starterSet';

export const questionRoutes = [
  route({
    method: 'get',
    path: '/questions',
    access: 'member',
    input: questionsQuery,
    handler: ({ tx }, query) => listQuestions(tx, query),
  }),
  route({
    method: 'post',
    path: '/questions',
    access: 'admin',
    input: questionInput,
    handler: createQuestion,
  }),
  route({
    method: 'patch',
    path: '/questions',
    access: 'admin',
    input: bulkQuestionChange,
    handler: changeQuestions,
  }),
  route({
    method: 'get',
    path: '/questions/:id',
    access: 'member',
    handler: ({ tx, id }) => loadQuestion(tx, id),
  }),
  route({
    method: 'put',
    path: '/questions/:id',
    access: 'admin',
    input: questionEdit,
    handler: (context, edit) => editQuestion(context, context.id, edit),
  }),
  route({
    method: 'get',
    path: '/questions/:id/versions',
    access: 'admin',
    handler: async ({ tx, id }) => onePage(await loadVersions(tx, id)),
  }),
  route({
    method: 'get',
    path: '/starter-questions',
    access: 'admin',
    handler: async ({ tx }) => onePage(await offerStarterSet(tx)),
  }),
  route({
    method: 'post',
    path: '/starter-questions',
    access: 'admin',
    input: starterSetInput,
    handler: addStarterSet,
  }),
  ...SHEET_FORMATS.map((format) =>
    route({
      method: 'get',
      path: `/exports/questions.${format}`,
      access: 'admin',
      snapshot: true,
      handler: (context) => exportBank(context, format),
    }),
  ),
];
