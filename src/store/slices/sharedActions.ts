import { createAction } from '@reduxjs/toolkit';

import type { TestResult } from '../../domain/result';
import type { AppVisibility } from '../../services/appState';

export const allDataDeleted = createAction<{ deletedAllAt: string }>('app/allDataDeleted');
export const visibilityChanged = createAction<AppVisibility>('app/visibilityChanged');
export const resultSaved = createAction<TestResult>('app/resultSaved');
export const resultDiscarded = createAction<TestResult>('app/resultDiscarded');
export const resultDeleted = createAction<TestResult>('app/resultDeleted');
/** Applies to the result with this id, whether it is saved, a draft or both. */
export const noteEdited = createAction<Pick<TestResult, 'id' | 'note'>>('app/noteEdited');
