import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { allDataDeleted } from './sharedActions';
import type { StorageKey } from '../../domain/storedState';

export type ReadStatus = 'pending' | 'valid' | 'corrupt' | 'rejected' | 'newerVersion';

interface StorageState {
  readStatuses: Record<StorageKey, ReadStatus>;
  /** A new array after every failed attempt, so that each attempt can be reported. */
  failedWriteKeys: StorageKey[];
}

/** Writing any other key would overwrite data that has not been read. */
export function isLoadedStatus(status: ReadStatus): boolean {
  return status === 'valid' || status === 'corrupt';
}

function createReadStatuses(status: ReadStatus): StorageState['readStatuses'] {
  return { profile: status, settings: status, results: status, draft: status };
}

const initialState: StorageState = {
  readStatuses: createReadStatuses('pending'),
  failedWriteKeys: [],
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    writesSettled(state, { payload }: PayloadAction<{ failedKeys: StorageKey[] }>) {
      if (payload.failedKeys.length > 0 || state.failedWriteKeys.length > 0) {
        state.failedWriteKeys = payload.failedKeys;
      }
    },
    corruptionAcknowledged(state, { payload: key }: PayloadAction<StorageKey>) {
      if (state.readStatuses[key] === 'corrupt') state.readStatuses[key] = 'valid';
    },
  },
  extraReducers: (builder) =>
    builder.addCase(allDataDeleted, (state) => {
      // The user asked for everything to go, so unread keys are overwritten too.
      state.readStatuses = createReadStatuses('valid');
    }),
});

export const { corruptionAcknowledged, writesSettled } = storageSlice.actions;
