import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { ApiError } from '@/services/apiError';
import type { HttpRequest } from '@/services/http';
import type { AppDispatch } from '../createStore';
import { request } from '../request';

const TAGS = [
  'Audit',
  'Billing',
  'Closure',
  'Finding',
  'Invite',
  'Me',
  'Notice',
  'Plant',
  'Question',
  'Report',
  'Schedule',
  'Team',
  'User',
] as const;

const baseQuery: BaseQueryFn<string | HttpRequest, unknown, ApiError> = (call, { dispatch }) =>
  (dispatch as AppDispatch)(request(typeof call === 'string' ? { url: call } : call)).then(
    (data) => ({ data }),
    (error: ApiError) => ({ error }),
  );

/** Each resource adds its endpoints from a file beside this one. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
