import type { Plant, User } from '@tierwalk/domain';
import type { RootState } from '../createStore';

export const selectSignedIn = (state: RootState): boolean => state.session.status === 'signedIn';

export const selectHasPlant = (state: RootState): boolean =>
  selectSignedIn(state) && Boolean(state.session.me?.plant);

export function selectUser({ session }: RootState): User {
  if (!session.me) throw new Error('Nobody is signed in.');
  return session.me.user;
}

export function selectPlant({ session }: RootState): Plant {
  if (!session.me?.plant) throw new Error('There is no plant yet.');
  return session.me.plant;
}

/** By the clock, so that it holds offline too. */
export const selectExpired = (state: RootState): boolean =>
  state.device.now >= selectPlant(state).accessEndsAt;
