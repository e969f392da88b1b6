import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageKey } from '../../domain/storedState';

const initialState: StorageKey[] = [];

/** Holds a new array after every failed attempt, so that each attempt can be reported. */
export const failedWriteKeysSlice = createSlice({
  name: 'failedWriteKeys',
  initialState,
  reducers: {
    writesSettled: (_state, { payload }: PayloadAction<{ failedKeys: StorageKey[] }>) =>
      payload.failedKeys.length > 0 ? payload.failedKeys : initialState,
  },
});

export const { writesSettled } = failedWriteKeysSlice.actions;
