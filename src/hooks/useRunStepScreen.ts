import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppSelector } from './useAppStore';
import type { TabParamList } from '../navigation/routes';
import { selectRunStep } from '../store/selectors/runSelectors';

interface Options {
  /** Replaces the default action of Back and the edge swipe. */
  onBack?: () => void;
  /** The tab that opens once the run is over. The default is the screen that started it. */
  exitTab?: keyof TabParamList;
}

/** Lets only the store close a run's screen, so that no gesture can lose a run. */
export function useRunStepScreen({ onBack, exitTab }: Options = {}): void {
  const navigation = useNavigation();
  const route = useRoute();
  const runStep = useAppSelector(selectRunStep);
  const isCurrentStep = runStep === route.name;
  usePreventRemove(isCurrentStep, () => onBack?.());

  const exitScreen = useEffectEvent(() => {
    if (runStep) navigation.dispatch(StackActions.replace(runStep));
    else if (exitTab) navigation.navigate('Tabs', { screen: exitTab }, { pop: true });
    else navigation.goBack();
  });
  useEffect(() => {
    if (!isCurrentStep) exitScreen();
  }, [isCurrentStep]);
}
