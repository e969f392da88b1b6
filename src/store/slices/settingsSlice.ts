import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { allDataDeleted } from './sharedActions';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => DEFAULT_SETTINGS),
});

export const { settingsChanged } = settingsSlice.actions;
