import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppSelector } from './useAppStore';
import { selectRunStep } from '../store/selectors/runSelectors';

/** Opens the first screen of a started or recovered run. `useRunStepScreen` opens the rest. */
export function useRunStepNavigation(): void {
  const navigation = useNavigation();
  const runStep = useAppSelector(selectRunStep);
  const isRunOpen = runStep !== null;

  const openRunStep = useEffectEvent(() => {
    if (runStep) navigation.navigate(runStep);
  });
  useEffect(() => openRunStep(), [isRunOpen]);
}
