import type { Page, Question } from '@tierwalk/domain';
import { api } from './base';

export const { useHasQuestionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    hasQuestions: build.query<boolean, void>({
      query: () => ({ url: '/questions', params: { limit: 1 } }),
      transformResponse: ({ items }: Page<Question>) => items.length > 0,
      providesTags: ['Question'],
    }),
  }),
});
