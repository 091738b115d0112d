import type {
  BulkScheduleInput,
  ListedSchedule,
  Page,
  Schedule,
  ScheduleInput,
  SchedulePreview,
} from '@tierwalk/domain';
import { api } from './base';
import { allPages } from './paging';

const AFFECTED = ['Schedule', 'Audit', 'Report'] as const;

export const {
  useSchedulesQuery,
  useSchedulePreviewQuery,
  useSaveScheduleMutation,
  useScheduleInBulkMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    schedules: build.query<ListedSchedule[], void>({
      ...allPages<ListedSchedule>('/schedules'),
      providesTags: ['Schedule', 'Question', 'User'],
    }),
    schedulePreview: build.query<SchedulePreview, ScheduleInput>({
      query: (body) => ({ url: '/schedules/preview', method: 'POST', body }),
      keepUnusedDataFor: 0,
    }),
    saveSchedule: build.mutation<Schedule, ScheduleInput & { id?: string }>({
      query: ({ id, ...body }) =>
        id ? { url: `/schedules/${id}`, method: 'PUT', body } : { url: '/schedules', method: 'POST', body },
      invalidatesTags: AFFECTED,
    }),
    scheduleInBulk: build.mutation<Page<Schedule>, BulkScheduleInput>({
      query: (body) => ({ url: '/schedules/bulk', method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
  }),
});
