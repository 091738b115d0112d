import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Instant, toInstant } from '@tierwalk/domain';
import type { AppThunk } from './createStore';

interface DeviceState {
  /** Whether our server answers, whatever the system says of the internet. */
  online: boolean;
  /** Something suggests that `online` has changed. */
  inDoubt: boolean;
  /** Counts the reasons to try again at once: a change of network, or the user's asking. */
  nudges: number;
  /** The corrected time for screens. It moves once a minute. */
  now: Instant;
}

const initialState: DeviceState = { online: true, inDoubt: false, nudges: 0, now: toInstant(0) };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectionDoubted(state) {
      state.inDoubt = true;
    },
    sendingAsked(state) {
      state.inDoubt = true;
      state.nudges += 1;
    },
    connectionFound(state, { payload: online }: PayloadAction<boolean>) {
      state.online = online;
      state.inDoubt = false;
    },
    minuteChanged(state, { payload: now }: PayloadAction<Instant>) {
      state.now = now;
    },
  },
});

export const { connectionDoubted, connectionFound, sendingAsked } = deviceSlice.actions;

const minuteOf = (instant: Instant): string => instant.slice(0, 16);

export const readClock =
  (): AppThunk<void> =>
  (dispatch, getState, { clock }) => {
    const now = clock.now();
    if (minuteOf(now) !== minuteOf(getState().device.now)) dispatch(deviceSlice.actions.minuteChanged(now));
  };
