import type { Action, ThunkAction, ThunkDispatch, TypedStartListening } from '@reduxjs/toolkit';

import type { Persistence } from './persistence/Persistence';
import type { RootState } from './rootReducer';
import type { RunController } from '../engine/RunController';
import type { Services } from '../services';

/** The `extra` argument of every thunk and listener. */
export interface StoreDependencies {
  services: Services;
  persistence: Persistence;
  runController: RunController;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, Action>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, Action>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
