import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Me, Session } from '@tierwalk/domain';

type Ending = 'expired' | 'signedOut';

interface SessionState {
  /** `signedIn` comes once the user's saved work has been read. */
  status: 'starting' | 'signedOut' | 'signedIn';
  token?: string;
  me?: Me;
  /** How the last session ended, and whose it was. */
  ended?: { how: Ending; userId?: string };
  /** The screen that was asked for before Sign-in. */
  returnTo?: string;
}

const initialState: SessionState = { status: 'starting' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    noSessionFound: (): SessionState => ({ status: 'signedOut' }),
    sessionOpening(
      { status, ended, returnTo },
      { payload: { token, user, plant } }: PayloadAction<Session>,
    ): SessionState {
      return {
        status: status === 'starting' ? status : 'signedOut',
        token,
        me: { user, plant },
        returnTo: ended?.how === 'expired' && ended.userId !== user.id ? undefined : returnTo,
      };
    },
    sessionOpened(state) {
      state.status = 'signedIn';
    },
    sessionEnded: ({ me }, { payload: how }: PayloadAction<Ending>): SessionState => ({
      status: 'signedOut',
      ended: { how, userId: me?.user.id },
    }),
    meChanged(state, { payload: me }: PayloadAction<Me>) {
      state.me = me;
    },
    returnToChanged(state, { payload: href }: PayloadAction<string | undefined>) {
      state.returnTo = href;
    },
  },
});

export const { noSessionFound, sessionOpening, sessionOpened, sessionEnded, meChanged, returnToChanged } =
  sessionSlice.actions;
