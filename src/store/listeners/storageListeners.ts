import { STORAGE_KEYS } from '../../domain/storedState';
import { selectStorageFault } from '../selectors/storageSelectors';
import { draftRemoved } from '../slices/draftSlice';
import { visibilityChanged } from '../slices/sharedActions';
import { retryStorage } from '../thunks/dataThunks';
import type { StartListening } from '../types';

export function addStorageListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      STORAGE_KEYS.some((key) => state[key] !== previousState[key]) ||
      state.readStatuses !== previousState.readStatuses ||
      // A retry has succeeded, so a saved draft may now be redundant.
      state.failedWriteKeys.length < previousState.failedWriteKeys.length,
    async effect(_action, { dispatch, getState, extra }) {
      const { draft, results } = getState();
      const savedIds = draft.drafts
        .map(({ result }) => result.id)
        .filter((id) => results.resultsById[id]);
      if (await extra.persistence.persistResults()) {
        for (const id of savedIds) dispatch(draftRemoved({ id }));
      }
    },
  });

  startListening({
    actionCreator: visibilityChanged,
    async effect({ payload: visibility }, { dispatch, getState }) {
      if (visibility === 'active' && selectStorageFault(getState())) await dispatch(retryStorage());
    },
  });
}
