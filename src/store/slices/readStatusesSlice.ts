import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { allDataDeleted } from './sharedActions';
import type { StorageKey } from '../../domain/storedState';

export type ReadStatus = 'pending' | 'valid' | 'corrupt' | 'rejected' | 'newerVersion';

/** Writing a key with any other status would overwrite data that has not been read. */
export function isLoadedStatus(status: ReadStatus): boolean {
  return status === 'valid' || status === 'corrupt';
}

function createReadStatuses(status: ReadStatus): Record<StorageKey, ReadStatus> {
  return { profile: status, settings: status, results: status, draft: status };
}

export const readStatusesSlice = createSlice({
  name: 'readStatuses',
  initialState: createReadStatuses('pending'),
  reducers: {
    corruptionAcknowledged(state, { payload: key }: PayloadAction<StorageKey>) {
      if (state[key] === 'corrupt') state[key] = 'valid';
    },
  },
  // The user asked for everything to go, so unread keys are overwritten too.
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => createReadStatuses('valid')),
});

export const { corruptionAcknowledged } = readStatusesSlice.actions;
