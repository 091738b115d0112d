import type { Invite, InvitedList, InviteListInput } from '@tierwalk/domain';
import { api } from './base';
import { allPages } from './paging';

export const { useInvitesQuery, useInviteListMutation, useResendInviteMutation, useRevokeInviteMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      invites: build.query<Invite[], void>({ ...allPages<Invite>('/invites'), providesTags: ['Invite'] }),
      inviteList: build.mutation<InvitedList, InviteListInput>({
        query: (body) => ({ url: '/invites/list', method: 'POST', body }),
        invalidatesTags: ['Invite'],
      }),
      resendInvite: build.mutation<Invite, string>({
        query: (id) => ({ url: `/invites/${id}/resend`, method: 'POST' }),
        invalidatesTags: ['Invite'],
      }),
      revokeInvite: build.mutation<Invite, string>({
        query: (id) => ({ url: `/invites/${id}`, method: 'DELETE' }),
        invalidatesTags: ['Invite'],
      }),
    }),
  });
