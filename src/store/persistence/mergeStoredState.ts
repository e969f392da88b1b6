import type { ReadOutcome } from './StorageEntry';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import {
  EMPTY_STORED_STATE,
  STORAGE_KEYS,
  type StorageKey,
  type StoredState,
} from '../../domain/storedState';
import type { RootState } from '../rootReducer';
import { isLoadedStatus } from '../slices/readStatusesSlice';
import { addMissingResults } from '../slices/resultsSlice';

export type ReadOutcomes = { [Key in StorageKey]: ReadOutcome<Key> };

type MergeFunctions = {
  [Key in StorageKey]: (stored: StoredState[Key], edited: StoredState[Key]) => StoredState[Key];
};

function pickEditedSettings(settings: Settings): Partial<Settings> {
  const defaults: Record<string, unknown> = DEFAULT_SETTINGS;
  return Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => value !== defaults[name]),
  );
}

/** Combines a key that was read late with what the user did while it was unreadable. */
const MERGE_FUNCTIONS: MergeFunctions = {
  profile: (_stored, edited) => edited,
  settings: (stored, edited) => ({ ...stored, ...pickEditedSettings(edited) }),
  results: (stored, edited) => addMissingResults(stored, Object.values(edited.resultsById)),
  draft: (stored, edited) => ({ drafts: [...stored.drafts, ...edited.drafts] }),
};

function mergeValue<Key extends StorageKey>(
  key: Key,
  state: StoredState,
  storedValue: StoredState[Key] | undefined,
): StoredState[Key] {
  if (storedValue === undefined) return state[key];
  if (state[key] === EMPTY_STORED_STATE[key]) return storedValue;
  return MERGE_FUNCTIONS[key](storedValue, state[key]);
}

/** Merges each value and marks its key writable in one step, so no write can come between. */
export function mergeStoredState(outcomes: ReadOutcomes, currentState: RootState): RootState {
  let state = currentState;
  for (const key of STORAGE_KEYS) {
    if (isLoadedStatus(state.readStatuses[key])) continue;
    const { status, value } = outcomes[key];
    const readStatuses = { ...state.readStatuses, [key]: status };
    state = {
      ...state,
      [key]: mergeValue(key, state, value),
      readStatuses,
    };
  }

  // Completes every Save whose write to the results key never succeeded.
  const savedDrafts = state.draft.drafts.filter(({ status }) => status === 'saved');
  const savedResults = savedDrafts.map(({ result }) => result);
  return { ...state, results: addMissingResults(state.results, savedResults) };
}
