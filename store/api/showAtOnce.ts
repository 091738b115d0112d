import type { AppDispatch } from '../createStore';

interface Saving<Saved> {
  dispatch: AppDispatch;
  queryFulfilled: Promise<{ data: Saved }>;
}

/** For `onQueryStarted`: shows a change from its own reply, since on a poor signal the refetch may be slow, or fail. */
export const showAtOnce =
  <Saved>(show: (saved: Saved, dispatch: AppDispatch) => unknown) =>
  async (_change: unknown, { dispatch, queryFulfilled }: Saving<Saved>): Promise<void> => {
    // The screen that sent the change shows its failure.
    const reply = await queryFulfilled.catch(() => null);
    if (reply) show(reply.data, dispatch);
  };
