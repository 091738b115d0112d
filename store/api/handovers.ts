import type { Audit, AuditHandoverInput, Handover, HandoverInput, HandoverTally } from '@tierwalk/domain';
import { api } from './base';
import { allPages } from './paging';

export const {
  useHandOverAuditMutation,
  useHandOverDatesMutation,
  useHandoversQuery,
  useWithdrawHandoverMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    handOverAudit: build.mutation<Audit, AuditHandoverInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/audits/${id}/handover`, method: 'POST', body }),
      invalidatesTags: ['Audit', 'Report'],
    }),
    handOverDates: build.mutation<HandoverTally, HandoverInput>({
      query: (body) => ({ url: '/handovers', method: 'POST', body }),
      invalidatesTags: ['Audit', 'Report'],
    }),
    handovers: build.query<Handover[], void>({
      ...allPages<Handover>('/handovers'),
      providesTags: ['Audit'],
    }),
    withdrawHandover: build.mutation<Handover, string>({
      query: (id) => ({ url: `/handovers/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Audit', 'Report'],
    }),
  }),
});
