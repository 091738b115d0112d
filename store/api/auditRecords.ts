import type { Audit, AuditRecord, AuditsQuery, ListedAudit, Page } from '@tierwalk/domain';
import { api } from './base';
import { type Cursor, paged } from './paging';

export const {
  useAuditsInfiniteQuery,
  useAuditRecordQuery,
  useExcuseAuditMutation,
  useEraseOperatorMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    audits: build.infiniteQuery<Page<ListedAudit>, Partial<AuditsQuery>, Cursor>({
      ...paged('/audits'),
      providesTags: ['Audit'],
    }),
    auditRecord: build.query<AuditRecord, string>({
      query: (id) => `/audits/${id}`,
      providesTags: ['Audit', 'Finding'],
    }),
    excuseAudit: build.mutation<Audit, { id: string; reason: string }>({
      query: ({ id, ...body }) => ({ url: `/audits/${id}/excuse`, method: 'POST', body }),
      invalidatesTags: ['Audit', 'Report'],
    }),
    eraseOperator: build.mutation<{ erased: number }, string>({
      query: (operatorName) => ({ url: '/operators/erase', method: 'POST', body: { operatorName } }),
      invalidatesTags: ['Audit', 'Finding'],
    }),
  }),
});
