import { createSelector } from '@reduxjs/toolkit';

import type { StorageKey } from '../../domain/storedState';
import type { RootState } from '../rootReducer';
import { isLoadedStatus } from '../slices/readStatusesSlice';

export interface StorageFault {
  type: 'rejected' | 'newerVersion' | 'corrupt' | 'writeFailed' | 'onlyInMemory';
  key: StorageKey;
}

const KEYS_BY_IMPORTANCE: StorageKey[] = ['results', 'draft', 'profile', 'settings'];

export function selectIsKeyLoaded(state: RootState, key: StorageKey): boolean {
  return isLoadedStatus(state.readStatuses[key]);
}

export function selectHasUnreadKey(state: RootState): boolean {
  return !Object.values(state.readStatuses).every(isLoadedStatus);
}

export function selectHasFirstReadSettled(state: RootState): boolean {
  return state.readStatuses.results !== 'pending';
}

/** An unreadable profile is not a first launch. */
export function selectNeedsOnboarding(state: RootState): boolean {
  return selectIsKeyLoaded(state, 'profile') && state.profile.updatedAt === null;
}

/** While the results are unread, a saved result depends on its draft being writable. */
function selectIsResultOnlyInMemory(state: RootState): boolean {
  const isWritable = selectIsKeyLoaded(state, 'results') || selectIsKeyLoaded(state, 'draft');
  return !isWritable && state.draft.drafts.length > 0;
}

/** Selects the fault that matters most to the user. */
export const selectStorageFault = createSelector(
  [
    (state: RootState) => state.readStatuses,
    (state: RootState) => state.failedWriteKeys,
    selectIsResultOnlyInMemory,
  ],
  (readStatuses, failedWriteKeys, isResultOnlyInMemory): StorageFault | null => {
    if (isResultOnlyInMemory) return { type: 'onlyInMemory', key: 'results' };
    for (const key of KEYS_BY_IMPORTANCE) {
      const status = readStatuses[key];
      if (failedWriteKeys.includes(key)) return { type: 'writeFailed', key };
      if (status !== 'valid' && status !== 'pending') return { type: status, key };
    }
    return null;
  },
);
