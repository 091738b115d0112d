import type { Closure, ClosureInput } from '@tierwalk/domain';
import { api } from './base';
import { allPages } from './paging';

const AFFECTED = ['Closure', 'Audit', 'Report'] as const;

export const { useClosuresQuery, useAddClosureMutation, useRemoveClosureMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    closures: build.query<Closure[], void>({ ...allPages<Closure>('/closures'), providesTags: ['Closure'] }),
    addClosure: build.mutation<Closure, ClosureInput>({
      query: (body) => ({ url: '/closures', method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
    removeClosure: build.mutation<Closure, string>({
      query: (id) => ({ url: `/closures/${id}`, method: 'DELETE' }),
      invalidatesTags: AFFECTED,
    }),
  }),
});
