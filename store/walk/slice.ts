import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from './draft';

/** Where someone stands in an audit, and what they have entered but not queued. */
export interface Walk {
  auditId: string;
  /** The question on screen, from 0. One past the last is the summary. */
  place: number;
  /** By question. */
  drafts: Record<string, Draft>;
}

/** Its draft is not queued behind its author's back, or the answer would go without its photo. */
export const isAtCamera = ({ drafts }: Walk): boolean =>
  Object.values(drafts).some((draft) => draft.awaitsPhoto);

const initialState: Record<string, Walk> = {};

export const walksSlice = createSlice({
  name: 'walks',
  initialState,
  reducers: {
    walksChanged(state, { payload: walks }: PayloadAction<Walk[]>) {
      for (const walk of walks) state[walk.auditId] = walk;
    },
    walkEnded(state, { payload: auditId }: PayloadAction<string>) {
      Reflect.deleteProperty(state, auditId);
    },
  },
});

export const { walksChanged, walkEnded } = walksSlice.actions;
