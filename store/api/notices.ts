import type { Notice, NoticeFilters, Page, ReadAllInput } from '@tierwalk/domain';
import { api } from './base';
import { type Cursor, paged } from './paging';

export const {
  useNoticesInfiniteQuery,
  useUnreadCountQuery,
  useReadNoticeMutation,
  useReadAllNoticesMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    notices: build.infiniteQuery<Page<Notice>, NoticeFilters, Cursor>({
      ...paged('/notices'),
      providesTags: ['Notice'],
    }),
    unreadCount: build.query<number, void>({
      query: () => '/notices/unread',
      transformResponse: ({ count }: { count: number }) => count,
      providesTags: ['Notice'],
    }),
    readNotice: build.mutation<Notice, string>({
      query: (id) => ({ url: `/notices/${id}/read`, method: 'POST' }),
      invalidatesTags: ['Notice'],
    }),
    readAllNotices: build.mutation<unknown, ReadAllInput>({
      query: (body) => ({ url: '/notices/read', method: 'POST', body }),
      invalidatesTags: ['Notice'],
    }),
  }),
});
