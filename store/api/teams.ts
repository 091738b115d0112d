import type { Team, TeamInput } from '@tierwalk/domain';
import { api } from './base';
import { allPages } from './paging';

export const { useTeamsQuery, useSaveTeamMutation, useRemoveTeamMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    teams: build.query<Team[], void>({ ...allPages<Team>('/teams'), providesTags: ['Team'] }),
    saveTeam: build.mutation<Team, TeamInput & { id?: string }>({
      query: ({ id, ...body }) => ({
        url: id ? `/teams/${id}` : '/teams',
        method: id ? 'PUT' : 'POST',
        body,
      }),
      invalidatesTags: ['Team'],
    }),
    removeTeam: build.mutation<Team, string>({
      query: (id) => ({ url: `/teams/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Team', 'Question'],
    }),
  }),
});
