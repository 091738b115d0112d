import type { Audit, AuditHandoverInput, Handover, HandoverInput } from '@tierwalk/domain';
import { api } from './base';

export const { useHandOverAuditMutation, useHandOverDatesMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    handOverAudit: build.mutation<Audit, AuditHandoverInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/audits/${id}/handover`, method: 'POST', body }),
      invalidatesTags: ['Audit', 'Report'],
    }),
    handOverDates: build.mutation<Handover, HandoverInput>({
      query: (body) => ({ url: '/handovers', method: 'POST', body }),
      invalidatesTags: ['Audit', 'Report'],
    }),
  }),
});
