import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { resultDiscarded, resultSaved, visibilityChanged } from './sharedActions';
import type { RunPlan } from '../../domain/runPlan';
import type { Schedule } from '../../domain/schedule';
import type { RunUpdate } from '../../engine/ActiveRun';

export interface RunState {
  /** Becomes the id of the run's result. */
  id: string;
  startedAt: string;
  plan: RunPlan;
  schedule: Schedule;
  status: 'countdown' | 'running' | 'stopped';
  /** `null` until playback starts. */
  monoStartMs: number | null;
  elapsedMs: number;
  isAudioInterrupted: boolean;
  isInBackground: boolean;
  wasLocked: boolean;
}

export const runSlice = createSlice({
  name: 'run',
  initialState: null as RunState | null,
  reducers: {
    runStarted: (
      _state,
      { payload }: PayloadAction<Pick<RunState, 'id' | 'startedAt' | 'plan' | 'schedule'>>,
    ): RunState => ({
      ...payload,
      status: 'countdown',
      monoStartMs: null,
      elapsedMs: -payload.schedule.countdownSec * 1000,
      isAudioInterrupted: false,
      isInBackground: false,
      wasLocked: false,
    }),
    runUpdated: (state, { payload: update }: PayloadAction<RunUpdate>): RunState | null =>
      state && { ...state, ...update, status: update.elapsedMs < 0 ? 'countdown' : 'running' },
    runStopped: (state, { payload }: PayloadAction<{ elapsedMs: number }>): RunState | null =>
      state && { ...state, status: 'stopped', elapsedMs: payload.elapsedMs },
    runClosed: () => null,
  },
  extraReducers: (builder) =>
    builder
      .addCase(visibilityChanged, (state, { payload: visibility }) => {
        if (!state) return;
        state.isInBackground = visibility === 'background';
        state.wasLocked ||= state.isInBackground;
      })
      .addMatcher(isAnyOf(resultSaved, resultDiscarded), (state, { payload: result }) =>
        state?.id === result.id ? null : state,
      ),
});

export const { runClosed, runStarted, runStopped, runUpdated } = runSlice.actions;
