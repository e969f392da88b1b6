import { createSelector } from '@reduxjs/toolkit';

import { parseSyncEnvelope, type WatchContext } from '../../domain/watchMessages';
import { runIsolated } from '../../engine/runIsolated';
import type { RootState } from '../rootReducer';
import { selectLatestResult } from '../selectors/resultSelectors';
import { selectIsKeyLoaded } from '../selectors/storageSelectors';
import { watchResultReceived } from '../slices/resultsSlice';
import { resultDeleted } from '../slices/sharedActions';
import { watchStatusChanged } from '../slices/watchSlice';
import type { AppThunk, StartListening } from '../types';

const CONTEXT_KEYS = ['profile', 'settings', 'results'] as const;

/** Selects `null` while a key is unread, so that defaults never replace what the watch has. */
const selectWatchContext = createSelector(
  [
    (state: RootState) => CONTEXT_KEYS.every((key) => selectIsKeyLoaded(state, key)),
    (state: RootState) => state.profile,
    (state: RootState) => state.settings,
    (state: RootState) => state.results.deletedAllAt,
    selectLatestResult,
  ],
  (isLoaded, { ageYears, sex }, settings, deletedAllAt, latestResult): WatchContext | null => {
    if (!isLoaded) return null;
    return {
      version: 1,
      profile: { ageYears, sex },
      settings,
      latestVo2: latestResult?.vo2max ?? null,
      latestDate: latestResult?.startedAt ?? null,
      deletedAllAt,
    };
  },
);

/** The watch resends a result until it is acknowledged, so `ack` must follow the write. */
function receiveWatchMessage(json: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, persistence }) => {
    const envelope = parseSyncEnvelope(json);
    if (envelope?.type !== 'result') {
      throw new TypeError('json must be a valid result envelope of version 1');
    }
    const { result } = envelope;
    dispatch(watchResultReceived({ result, receivedAt: services.clock.getDate().toISOString() }));
    const wasDeleted = !getState().results.resultsById[result.id];
    if (!(await persistence.persistResults())) return;

    await services.watchLink.sendEnvelope({ type: 'ack', id: result.id });
    if (wasDeleted) await services.watchLink.sendEnvelope({ type: 'delete', id: result.id });
  };
}

export function addWatchListeners(startListening: StartListening): void {
  // The link holds messages until this subscription, when the deleted ids are known.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsKeyLoaded(state, 'results') && !selectIsKeyLoaded(previousState, 'results'),
    effect(_action, { dispatch, extra }) {
      const { logger, watchLink } = extra.services;
      watchLink.onMessage((json) =>
        runIsolated(logger, 'receiveWatchMessage', () => dispatch(receiveWatchMessage(json))),
      );
    },
  });

  startListening({
    actionCreator: resultDeleted,
    async effect({ payload: { id, source } }, { extra }) {
      if (source === 'watch') await extra.services.watchLink.sendEnvelope({ type: 'delete', id });
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      watchStatusChanged.match(action) ||
      selectWatchContext(state) !== selectWatchContext(previousState),
    async effect(_action, { getState, extra }) {
      const context = selectWatchContext(getState());
      if (context) await extra.services.watchLink.updateContext(context);
    },
  });
}
