import { AppState } from 'react-native';

/** Locking the phone moves the app to the background. */
export type AppVisibility = 'active' | 'background';

export interface AppStateMonitor {
  onChange: (listener: (visibility: AppVisibility) => void) => () => void;
}

export function createAppStateMonitor(): AppStateMonitor {
  return {
    onChange(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active' || status === 'background') listener(status);
      });
      return () => subscription.remove();
    },
  };
}
