import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';
import { selectRunStep } from '../store/selectors/runSelectors';

/** Opens Home when the widget is tapped, except during a run or on an unsaved result. */
export function useWidgetNavigation(): void {
  const navigation = useNavigation();
  const { widget } = useServices();
  const isRunOpen = useAppSelector((state) => selectRunStep(state) !== null);

  useEffect(() => {
    if (isRunOpen) return;
    return widget.onTap(() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }));
  }, [isRunOpen, navigation, widget]);
}
