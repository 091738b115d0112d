import type {
  Finding,
  FindingCounts,
  FindingDetail,
  FindingFilters,
  FindingsQuery,
  MoveInput,
  Page,
  ReassignInput,
} from '@tierwalk/domain';
import { api } from './base';
import { allPages, type Cursor, paged } from './paging';
import { showAtOnce } from './showAtOnce';

const reads = api.injectEndpoints({
  endpoints: (build) => ({
    findings: build.infiniteQuery<Page<Finding>, Partial<FindingsQuery>, Cursor>({
      ...paged('/findings'),
      providesTags: ['Finding'],
    }),
    findingCounts: build.query<FindingCounts, FindingFilters>({
      query: (params) => ({ url: '/findings/counts', params }),
      providesTags: ['Finding'],
    }),
    findingCategories: build.query<string[], void>({
      ...allPages<string>('/findings/categories'),
      providesTags: ['Question'],
    }),
    finding: build.query<FindingDetail, string>({
      query: (id) => `/findings/${id}`,
      providesTags: ['Finding'],
    }),
  }),
});

export const { useFindingsInfiniteQuery, useFindingCountsQuery, useFindingCategoriesQuery, useFindingQuery } =
  reads;

const showSaved = showAtOnce((finding: FindingDetail, dispatch) =>
  dispatch(reads.util.upsertQueryEntries([{ endpointName: 'finding', arg: finding.id, value: finding }])),
);

export const { useMoveFindingMutation, useReassignFindingMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    moveFinding: build.mutation<FindingDetail, MoveInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/findings/${id}/transition`, method: 'POST', body }),
      onQueryStarted: showSaved,
      invalidatesTags: ['Finding', 'Audit', 'Report'],
    }),
    reassignFinding: build.mutation<FindingDetail, ReassignInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/findings/${id}`, method: 'PATCH', body }),
      onQueryStarted: showSaved,
      invalidatesTags: ['Finding', 'Report'],
    }),
  }),
});
