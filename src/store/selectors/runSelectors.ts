import { createSelector } from '@reduxjs/toolkit';

import { selectPersonalBests, selectResultsNewestFirst } from './resultSelectors';
import type { Draft } from '../../domain/draft';
import { findPreviousResult } from '../../domain/history';
import { getTargetForProtocol } from '../../domain/target';
import type { RootState } from '../rootReducer';
import type { RunState } from '../slices/runSlice';

/** A step between Start and the end of a run. Each is also the name of its route. */
export type RunStep = 'Countdown' | 'Run' | 'Result' | 'EarlyStop' | 'PaceSummary';

export function selectRunWithStatus({ run }: RootState, status: RunState['status']) {
  return run?.status === status ? run : null;
}

/** Selects the draft that awaits Save or Discard: the current run's, or else a recovered one. */
export function selectOpenDraft({ draft, results, run }: RootState): Draft | undefined {
  if (run) return draft.drafts.find(({ result }) => result.id === run.id);
  return draft.drafts.find(({ result }) => !results.resultsById[result.id]);
}

export function selectRunStep(state: RootState): RunStep | null {
  const { run } = state;
  if (run?.status === 'countdown') return 'Countdown';
  if (run?.status === 'running') return 'Run';
  if (run?.plan.mode === 'pace') return 'PaceSummary';
  if (selectOpenDraft(state)) return 'Result';
  return run ? 'EarlyStop' : null;
}

/** Selects the open draft together with everything that Result compares it to. */
export const selectDraftReview = createSelector(
  [
    selectOpenDraft,
    selectResultsNewestFirst,
    selectPersonalBests,
    (state: RootState) => state.settings.target,
    (state: RootState) => state.run === null,
  ],
  (draft, results, personalBests, target, isRecovered) =>
    draft && {
      draft,
      isRecovered,
      previousResult: findPreviousResult(results, draft.result),
      personalBest: personalBests[draft.result.protocolId],
      target: getTargetForProtocol(target, draft.result.protocolId),
    },
);
