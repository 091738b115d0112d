import { endsSession, isApiError, UNREACHABLE } from '@/services/apiError';
import type { TokenStore } from '@/services/appServices';
import type { HttpRequest } from '@/services/http';
import type { AppThunk } from './createStore';
import { connectionDoubted, connectionFound, readClock } from './deviceSlice';
import { sessionEnded } from './session/slice';

const PROBE: HttpRequest = { url: '/health', timeoutMs: 8000 };

const wasAnswered = (error: unknown): boolean => isApiError(error) && error.code !== UNREACHABLE.code;

const heardFromServer = (): AppThunk<void> => (dispatch, getState) => {
  if (!getState().device.online) dispatch(connectionFound(true));
  dispatch(readClock());
};

/** Another tab of the browser may have signed someone else in since. */
async function forget(tokens: TokenStore, token: string): Promise<void> {
  if ((await tokens.read())?.token === token) await tokens.clear();
}

/** Calls the server as the signed-in user. Whatever comes back after that user has left is dropped as unreachable. */
export const request =
  <Reply>(call: HttpRequest): AppThunk<Promise<Reply>> =>
  async (dispatch, getState, { http, tokens }) => {
    const { token } = getState().session;
    const [outcome] = await Promise.allSettled([http<Reply>(call, token)]);
    if (outcome.status === 'fulfilled' || wasAnswered(outcome.reason)) dispatch(heardFromServer());
    else dispatch(connectionDoubted());

    if (getState().session.token !== token) throw UNREACHABLE;
    if (outcome.status === 'fulfilled') return outcome.value;
    if (token && endsSession(outcome.reason)) {
      // A dead token that stays behind only meets another 401.
      forget(tokens, token).catch(() => undefined);
      dispatch(sessionEnded('expired'));
    }
    throw outcome.reason;
  };

/** One request can fail for reasons of its own, so only this check says "offline". It rejects while that is so. */
export const checkConnection =
  (): AppThunk =>
  async (dispatch, _getState, { http }) => {
    await http(PROBE).catch((error: unknown) => {
      if (wasAnswered(error)) return;
      dispatch(connectionFound(false));
      throw error;
    });
    dispatch(connectionFound(true));
  };
