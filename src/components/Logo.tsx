import { Path, Rect, Svg } from 'react-native-svg';

import { colors } from '../theme';

interface Props {
  size: number;
}

/** The mark in assets/logo.svg, on the app icon's background. */
export function Logo({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={colors.primary} />
      <Path
        d="M21.5 34h28a15 15 0 0 1 0 30h-27M33.5 53l-11 11 11 11M78.5 23v54"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
