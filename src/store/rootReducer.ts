import { combineSlices } from '@reduxjs/toolkit';

import { draftSlice } from './slices/draftSlice';
import { profileSlice } from './slices/profileSlice';
import { resultsSlice } from './slices/resultsSlice';
import { runSlice } from './slices/runSlice';
import { settingsSlice } from './slices/settingsSlice';
import { readStatusesSlice } from './slices/readStatusesSlice';
import { failedWriteKeysSlice } from './slices/failedWriteKeysSlice';
import { watchSlice } from './slices/watchSlice';

export const rootReducer = combineSlices(
  draftSlice,
  failedWriteKeysSlice,
  profileSlice,
  readStatusesSlice,
  resultsSlice,
  runSlice,
  settingsSlice,
  watchSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
