import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import { type ColorName, colors } from '../theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, color = 'textMuted', size = 20 }: Props) {
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
