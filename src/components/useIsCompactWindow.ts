import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Reports whether the window is short enough to need a tighter layout. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
