import type { ProfileInput, SuccessorInput, User, UserChangeInput, Workload } from '@tierwalk/domain';
import type { HttpRequest } from '@/services/http';
import { updateMe } from '../session/profile';
import { api } from './base';
import { showAtOnce } from './showAtOnce';

const AFFECTED = ['User', 'Team', 'Schedule', 'Audit', 'Finding', 'Report', 'Notice'] as const;

export const {
  useWorkloadQuery,
  useChangeUserMutation,
  useEraseUserMutation,
  useChangeProfileMutation,
  useSetDeletionRequestMutation,
} = api.injectEndpoints({
  endpoints: (build) => {
    const changeMe = <Change>(query: (change: Change) => HttpRequest) =>
      build.mutation<User, Change>({
        query,
        invalidatesTags: ['User', 'Notice'],
        onQueryStarted: showAtOnce((user: User, dispatch) => dispatch(updateMe({ user }))),
      });
    return {
      workload: build.query<Workload, string>({ query: (id) => `/users/${id}/workload` }),
      changeUser: build.mutation<User, UserChangeInput & { id: string }>({
        query: ({ id, ...body }) => ({ url: `/users/${id}`, method: 'PATCH', body }),
        invalidatesTags: AFFECTED,
      }),
      eraseUser: build.mutation<User, SuccessorInput & { id: string }>({
        query: ({ id, ...body }) => ({ url: `/users/${id}/erase`, method: 'POST', body }),
        invalidatesTags: AFFECTED,
      }),
      changeProfile: changeMe<ProfileInput>((body) => ({ url: '/me', method: 'PATCH', body })),
      setDeletionRequest: changeMe<boolean>((requested) => ({
        url: '/me/deletion-request',
        method: requested ? 'POST' : 'DELETE',
      })),
    };
  },
});
