import type {
  BankTally,
  BulkQuestionChange,
  Question,
  QuestionEdit,
  QuestionFilters,
  QuestionInput,
  QuestionPage,
  QuestionVersion,
  StarterOffer,
  StarterSetInput,
} from '@tierwalk/domain';
import { api } from './base';
import { allPages, type Cursor, paged } from './paging';

/** A change to the bank redraws audits, and with them what schedules and reports say. */
export const BANK_TAGS = ['Question', 'Audit', 'Schedule', 'Report'] as const;

export const {
  useQuestionBankInfiniteQuery,
  useLazyMatchingQuestionsQuery,
  useQuestionVersionsQuery,
  useCreateQuestionMutation,
  useEditQuestionMutation,
  useChangeQuestionsMutation,
  useStarterSetQuery,
  useAddStarterSetMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    questionBank: build.infiniteQuery<QuestionPage, QuestionFilters, Cursor>({
      ...paged('/questions'),
      providesTags: ['Question'],
    }),
    matchingQuestions: build.query<Question[], QuestionFilters>(allPages<Question>('/questions')),
    questionVersions: build.query<{ items: [QuestionVersion, ...QuestionVersion[]] }, string>({
      query: (id) => `/questions/${encodeURIComponent(id)}/versions`,
      providesTags: ['Question'],
      // An editor that opened on a remembered version would be stale from the start.
      keepUnusedDataFor: 0,
    }),
    createQuestion: build.mutation<Question, QuestionInput>({
      query: (body) => ({ url: '/questions', method: 'POST', body }),
      invalidatesTags: BANK_TAGS,
    }),
    editQuestion: build.mutation<Question, QuestionEdit & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/questions/${id}`, method: 'PUT', body }),
      invalidatesTags: BANK_TAGS,
    }),
    changeQuestions: build.mutation<BankTally, BulkQuestionChange>({
      query: (body) => ({ url: '/questions', method: 'PATCH', body }),
      invalidatesTags: BANK_TAGS,
    }),
    starterSet: build.query<StarterOffer[], void>({
      ...allPages<StarterOffer>('/starter-questions'),
      providesTags: ['Question'],
    }),
    addStarterSet: build.mutation<BankTally, StarterSetInput>({
      query: (body) => ({ url: '/starter-questions', method: 'POST', body }),
      invalidatesTags: BANK_TAGS,
    }),
  }),
});
