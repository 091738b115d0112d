import {
  addTime,
  DAY,
  type Finding,
  type Me,
  type User,
  type WalkableAudit,
  wallTime,
} from '@tierwalk/domain';
import { cacheShelf, keptOffline } from '../cache';
import type { AppThunk } from '../createStore';
import { updateMe } from '../session/profile';
import { selectPlant, selectUser } from '../session/selectors';
import { api } from './base';
import { packAudits, type PackedAudits } from './packedAudits';
import { allPages, fetchAllPages } from './paging';

/** Up to tomorrow. With no `from`, the server starts at its own today. */
const untilTomorrow =
  (): AppThunk<object> =>
  (_dispatch, getState, { clock }) => ({
    to: wallTime(selectPlant(getState()).utcOffsets, addTime(clock.now(), DAY)).date,
  });

const mineUnclosed = (): AppThunk<object> => (_dispatch, getState) => ({
  owner: selectUser(getState()).id,
  status: 'unclosed',
  sort: 'due',
});

/** All that Home and a walk need without the network. */
export const offlineApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query<Me, void>({
      query: () => '/me',
      providesTags: ['Me', 'Plant', 'User', 'Billing'],
      async onQueryStarted(_arg, { dispatch, queryFulfilled, getCacheEntry }): Promise<void> {
        // The cache's copy keeps the identity of whatever has not changed, which spares screens a render.
        const me = await queryFulfilled.then(
          () => getCacheEntry().data,
          () => undefined,
        );
        if (me) await dispatch(updateMe(me));
      },
    }),
    myAudits: build.query<PackedAudits, void>({
      ...keptOffline('myAudits'),
      async queryFn(_arg, { dispatch }, _options, send) {
        const { data, error } = await fetchAllPages<WalkableAudit>(
          send,
          '/me/audits',
          dispatch(untilTomorrow()),
        );
        return error ? { error } : { data: packAudits(data) };
      },
      providesTags: ['Audit', 'Schedule', 'Question', 'Plant', 'Closure', 'User', 'Billing'],
    }),
    myFindings: build.query<Finding[], void>({
      ...keptOffline('myFindings'),
      queryFn: (_arg, { dispatch }, _options, send) =>
        fetchAllPages<Finding>(send, '/findings', dispatch(mineUnclosed())),
      providesTags: ['Finding', 'User'],
    }),
    people: build.query<User[], void>({
      ...keptOffline('people'),
      ...allPages<User>('/users'),
      providesTags: ['User', 'Me'],
    }),
  }),
});

type CacheEntries = Parameters<typeof offlineApi.util.upsertQueryEntries>[0];

export const restoreCache = (): AppThunk => async (dispatch) => {
  const shelf = dispatch(cacheShelf);
  const { items } = await shelf.readAll();
  const known = items.filter(({ endpointName }) => endpointName in offlineApi.endpoints);
  if (shelf.isCurrent()) dispatch(offlineApi.util.upsertQueryEntries(known as CacheEntries));
};
