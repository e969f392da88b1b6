import type { ProfileFields } from '../../domain/profile';
import { runIsolated } from '../../engine/runIsolated';
import { selectHasUnreadKey } from '../selectors/storageSelectors';
import { profileSaved } from '../slices/profileSlice';
import { allDataDeleted } from '../slices/sharedActions';
import type { AppThunk } from '../types';

export function saveProfile({ ageYears, sex }: ProfileFields): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(profileSaved({ ageYears, sex, updatedAt: services.clock.getDate().toISOString() }));
  };
}

export function deleteAllData(): AppThunk {
  return (dispatch, _getState, { services, persistence }) => {
    const { clock, fileSharing, logger } = services;
    dispatch(allDataDeleted({ deletedAllAt: clock.getDate().toISOString() }));
    void runIsolated(logger, 'removeCorruptCopies', () => persistence.removeCorruptCopies());
    void runIsolated(logger, 'removeCachedFiles', () => fileSharing.removeCachedFiles());
  };
}

/** Repeats every failed read and write. Resolves to whether each key has now been read. */
export function retryStorage(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { persistence }) => {
    if (selectHasUnreadKey(getState())) await persistence.retryReads();
    await persistence.persistResults();
    return !selectHasUnreadKey(getState());
  };
}
