import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AppServices } from '@/services/appServices';
import { api } from './api/base';
import { deviceSlice } from './deviceSlice';
import { outboxSlice } from './outbox/slice';
import { photosSlice } from './photos/slice';
import { sessionEnded, sessionOpening, sessionSlice } from './session/slice';
import { walksSlice } from './walk/slice';

const slices = combineReducers({
  api: api.reducer,
  device: deviceSlice.reducer,
  session: sessionSlice.reducer,
  outbox: outboxSlice.reducer,
  photos: photosSlice.reducer,
  walks: walksSlice.reducer,
});

export type RootState = ReturnType<typeof slices>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Every other slice starts afresh when the user changes, so none can show one user's work to the next. */
function reducer(state: RootState | undefined, action: UnknownAction): RootState {
  const userChanges = sessionOpening.match(action) || sessionEnded.match(action);
  return slices(
    state && userChanges ? { api: state.api, device: state.device, session: state.session } : state,
    action,
  );
}

export function createStore(services: AppServices): AppStore {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      // The two checks walk the whole state on each action, which a long outbox makes slow.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}
