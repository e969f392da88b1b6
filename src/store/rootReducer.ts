import { combineSlices } from '@reduxjs/toolkit';

import { draftSlice } from './slices/draftSlice';
import { failedWriteKeysSlice } from './slices/failedWriteKeysSlice';
import { profileSlice } from './slices/profileSlice';
import { readStatusesSlice } from './slices/readStatusesSlice';
import { resultsSlice } from './slices/resultsSlice';
import { runSlice } from './slices/runSlice';
import { settingsSlice } from './slices/settingsSlice';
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
