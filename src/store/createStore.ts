import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { addStorageListeners } from './listeners/storageListeners';
import { addWatchListeners } from './listeners/watchListeners';
import { addWidgetListener } from './listeners/widgetListener';
import { Persistence } from './persistence/Persistence';
import { rootReducer, type RootState } from './rootReducer';
import { visibilityChanged } from './slices/sharedActions';
import { watchStatusChanged } from './slices/watchSlice';
import type { AppDispatch, StoreDependencies } from './types';
import { RunController } from '../engine/RunController';
import type { Services } from '../services';

/** Creates the store and starts loading it. It lives as long as the process, outside React. */
export function createStore(services: Services) {
  const { appState, logger, watchLink } = services;
  const persistence = new Persistence(services);
  const extra = { services, persistence, runController: new RunController(services) };

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra,
    onError: (error) => logger.logError('A store listener failed', error),
  });
  addStorageListeners(listeners.startListening);
  addWatchListeners(listeners.startListening);
  addWidgetListener(listeners.startListening);

  const store = configureStore({
    reducer: persistence.wrapReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks traverse every result on every action, which delays haptics.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  persistence.connectStore(store);

  const updateWatchStatus = () => store.dispatch(watchStatusChanged(watchLink.getStatus()));
  watchLink.onStatusChange(updateWatchStatus);
  updateWatchStatus();
  appState.onChange((visibility) => store.dispatch(visibilityChanged(visibility)));

  return store;
}

export type AppStore = ReturnType<typeof createStore>;
