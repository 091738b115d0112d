import type { Me, Session } from '@tierwalk/domain';
import type { AppServices, Credentials, Foreground } from '@/services/appServices';
import { openShelf } from '@/services/shelf';
import { api } from '../api/base';
import { restoreCache } from '../api/offline';
import { cacheShelf } from '../cache';
import type { AppThunk } from '../createStore';
import { unpinSent } from '../outbox/saved';
import { restoreSavedWork } from '../savedWork';
import { PROFILE, profileShelf, updateMe } from './profile';
import { noSessionFound, sessionEnded, sessionOpened, sessionOpening } from './slice';

const openSession =
  (session: Session): AppThunk =>
  async (dispatch, getState) => {
    dispatch(sessionOpening(session));
    dispatch(api.util.resetApiState());
    await Promise.allSettled([
      dispatch(updateMe({})),
      dispatch(restoreCache()),
      dispatch(restoreSavedWork()),
    ]);
    if (getState().session.token === session.token) dispatch(sessionOpened());
  };

/** Takes the reply of any route that signs someone in. */
export const signIn =
  (session: Session): AppThunk =>
  async (dispatch, _getState, { tokens, serverUrl }) => {
    // If the keychain refuses it, the session lasts until the app ends.
    await tokens.write({ serverUrl, userId: session.user.id, token: session.token }).catch(() => undefined);
    await dispatch(openSession(session));
  };

/** Clears the token and the read cache. Unsent work stays for this user's return. */
export const signOut =
  (): AppThunk =>
  async (dispatch, getState, { http, tokens }) => {
    const { token } = getState().session;
    if (!token) return;
    const shelves = [dispatch(profileShelf), dispatch(cacheShelf)];
    await Promise.allSettled([dispatch(unpinSent())]);
    await tokens.clear();
    dispatch(sessionEnded('signedOut'));
    // Offline, the server's session lapses by itself.
    http({ url: '/auth/sign-out', method: 'POST' }, token).catch(() => undefined);
    await Promise.allSettled(shelves.map((shelf) => shelf.clear()));
  };

function inForeground(foreground: Foreground): Promise<void> {
  if (foreground.isActive()) return Promise.resolve();
  return new Promise((resolve) => {
    const stop = foreground.onChange((active) => {
      if (!active) return;
      stop();
      resolve();
    });
  });
}

/** The keychain can be locked while the system starts the app in the background. */
function readCredentials({ tokens, foreground }: AppServices): Promise<Credentials | null> {
  return tokens.read().catch(() => inForeground(foreground).then(() => tokens.read()));
}

async function savedSession(services: AppServices): Promise<Session | null> {
  const credentials = await readCredentials(services);
  if (credentials?.serverUrl !== services.serverUrl) return null;
  const { userId, token } = credentials;
  const saved = await openShelf<Me>(services, userId, PROFILE)
    .readAll()
    .catch(() => null);
  return { ...(saved?.items[0] ?? (await services.http<Me>({ url: '/me' }, token))), token };
}

export const resumeSession = (): AppThunk => async (dispatch, _getState, services) => {
  const session = await savedSession(services).catch(() => null);
  if (session) await dispatch(openSession(session));
  else dispatch(noSessionFound());
};
