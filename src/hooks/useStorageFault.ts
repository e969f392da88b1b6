import { useAppDispatch, useAppSelector } from './useAppStore';
import { useShowToast } from './useShowToast';
import type { StorageKey } from '../domain/storedState';
import { selectStorageFault } from '../store/selectors/storageSelectors';
import { corruptionAcknowledged } from '../store/slices/readStatusesSlice';
import { retryStorage } from '../store/thunks/dataThunks';

/** Returns the props of `StorageFaultBanner`. */
export function useStorageFault() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return {
    fault: useAppSelector(selectStorageFault),
    onDismiss: (key: StorageKey) => dispatch(corruptionAcknowledged(key)),
    async onRetry() {
      const isEveryKeyRead = await dispatch(retryStorage());
      if (!isEveryKeyRead) showToast("Your data still can't be read. It hasn't been changed.");
    },
  };
}
