import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { allDataDeleted } from './sharedActions';
import { EMPTY_PROFILE, type Profile } from '../../domain/profile';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: EMPTY_PROFILE,
  reducers: {
    profileSaved: (_state, action: PayloadAction<Profile>) => action.payload,
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => EMPTY_PROFILE),
});

export const { profileSaved } = profileSlice.actions;
