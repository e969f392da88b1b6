import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WatchStatus } from '../../services/watchLink';

const initialState: { status: WatchStatus } = { status: 'notConnected' };

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    watchStatusChanged(state, action: PayloadAction<WatchStatus>) {
      state.status = action.payload;
    },
  },
});

export const { watchStatusChanged } = watchSlice.actions;
