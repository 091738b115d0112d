import type { Me } from '@tierwalk/domain';
import type { AppThunk } from '../createStore';
import { defineShelf } from '../shelves';
import { meChanged } from './slice';

/** Apart from the read cache: when that is dropped, the app must still open offline and show its outbox. */
export const PROFILE = { name: 'profile', version: 1 };
export const profileShelf = defineShelf<Me>(PROFILE);

/** Takes in a newer user, plant or both, and keeps them for a start without the network. */
export const updateMe =
  (change: Partial<Me>): AppThunk =>
  async (dispatch, getState) => {
    const before = getState().session.me;
    if (!before) return;
    const me = { ...before, ...change };
    if (me.user.id !== before.user.id) return;
    dispatch(meChanged(me));
    // Without it, the next start asks the server.
    await dispatch(profileShelf)
      .put('me', me)
      .catch(() => undefined);
  };
