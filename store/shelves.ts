import { openShelf, type Shelf, type ShelfFormat } from '@/services/shelf';
import type { AppThunk } from './createStore';
import { selectUser } from './session/selectors';

interface UserShelf<Item> extends Shelf<Item> {
  /** False once its user has left. Ask after each `await`, before putting anything into the store. */
  isCurrent: () => boolean;
}

/** Adds what is on disk to what is in memory, so it can be tried again. Gives how many items it could not read. */
export type Restorer = () => AppThunk<Promise<number>>;

/** Declares a kind of saved item. Dispatching the result opens the signed-in user's shelf of them. */
export function defineShelf<Item>(format: ShelfFormat): AppThunk<UserShelf<Item>> {
  return (_dispatch, getState, services) => {
    const { id } = selectUser(getState());
    return {
      ...openShelf<Item>(services, id, format),
      isCurrent: () => getState().session.me?.user.id === id,
    };
  };
}
