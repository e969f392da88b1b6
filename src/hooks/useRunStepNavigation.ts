import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppSelector } from './useAppStore';
import { RUN_STEPS, selectRunStep } from '../store/selectors/runSelectors';

/** Opens the screen of the store's run step, in place of the previous step's. */
export function useRunStepNavigation(): void {
  const navigation = useNavigation();
  const runStep = useAppSelector(selectRunStep);

  useEffect(() => {
    if (runStep === null) return;
    navigation.dispatch(({ routes, index }) => {
      const isStepOpen = RUN_STEPS.some((step) => step === routes[index]?.name);
      return isStepOpen ? StackActions.replace(runStep) : StackActions.push(runStep);
    });
  }, [navigation, runStep]);
}
