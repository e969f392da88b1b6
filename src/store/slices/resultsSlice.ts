import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { allDataDeleted, noteEdited, resultDeleted, resultSaved } from './sharedActions';
import type { TestResult } from '../../domain/result';
import { EMPTY_STORED_STATE, indexResultsById, type StoredResults } from '../../domain/storedState';

/** Keeps the existing result wherever an id is already present. */
export function addMissingResults(
  state: StoredResults,
  results: readonly TestResult[],
): StoredResults {
  const missingResults = results.filter(({ id }) => !state.resultsById[id]);
  if (missingResults.length === 0) return state;
  return { ...state, resultsById: { ...state.resultsById, ...indexResultsById(missingResults) } };
}

function wasDeleted(state: StoredResults, { id, startedAt }: TestResult): boolean {
  const predatesDeleteAll = state.deletedAllAt !== null && startedAt < state.deletedAllAt;
  return predatesDeleteAll || state.deletedWatchIds.includes(id);
}

export const resultsSlice = createSlice({
  name: 'results',
  initialState: EMPTY_STORED_STATE.results,
  reducers: {
    resultsRestored: (state, action: PayloadAction<TestResult[]>) =>
      addMissingResults(state, action.payload),
    watchResultReceived(state, action: PayloadAction<{ result: TestResult; receivedAt: string }>) {
      const { result, receivedAt } = action.payload;
      state.lastWatchSyncAt = receivedAt;
      if (wasDeleted(state, result)) return;
      state.resultsById[result.id] ??= { ...result, source: 'watch', syncState: 'synced' };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(resultSaved, (state, { payload: result }) => {
        state.resultsById[result.id] ??= result;
      })
      .addCase(noteEdited, (state, { payload: { id, note } }) => {
        const result = state.resultsById[id];
        if (result) result.note = note;
      })
      .addCase(resultDeleted, (state, { payload: { id, source } }) => {
        if (state.resultsById[id] && source === 'watch') state.deletedWatchIds.push(id);
        delete state.resultsById[id];
      })
      .addCase(allDataDeleted, (_state, { payload: { deletedAllAt } }) => ({
        ...EMPTY_STORED_STATE.results,
        deletedAllAt,
      })),
});

export const { resultsRestored, watchResultReceived } = resultsSlice.actions;
