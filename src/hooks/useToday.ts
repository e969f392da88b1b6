import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** Returns the start of today. Tabs stay mounted for days, so it updates with the app state. */
export function useToday(): Date {
  const { appState, clock } = useServices();
  const todayMs = useSyncExternalStore(appState.onChange, () =>
    startOfDay(clock.getDate()).getTime(),
  );
  return useMemo(() => new Date(todayMs), [todayMs]);
}
