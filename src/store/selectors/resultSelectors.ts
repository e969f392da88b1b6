import { createSelector } from '@reduxjs/toolkit';

import { findPersonalBests, findPreviousResult, sortNewestFirst } from '../../domain/history';
import type { TestResult } from '../../domain/result';
import type { RootState } from '../rootReducer';

export const selectResultsNewestFirst = createSelector(
  [(state: RootState) => state.results.resultsById],
  (resultsById) => sortNewestFirst(Object.values(resultsById)),
);

export const selectPersonalBests = createSelector([selectResultsNewestFirst], findPersonalBests);

export function selectLatestResult(state: RootState): TestResult | undefined {
  return selectResultsNewestFirst(state)[0];
}

export function selectPreviousResult(state: RootState, result: TestResult): TestResult | undefined {
  return findPreviousResult(selectResultsNewestFirst(state), result);
}
