import { combineSlices } from '@reduxjs/toolkit';

import { draftSlice } from './slices/draftSlice';
import { profileSlice } from './slices/profileSlice';
import { resultsSlice } from './slices/resultsSlice';
import { runSlice } from './slices/runSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageSlice } from './slices/storageSlice';
import { watchSlice } from './slices/watchSlice';

export const rootReducer = combineSlices(
  draftSlice,
  profileSlice,
  resultsSlice,
  runSlice,
  settingsSlice,
  storageSlice,
  watchSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
