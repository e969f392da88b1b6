import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { colors, radius } from '../theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, isFilled, ...touchableProps }: Props) {
  return (
    <Touchable style={[styles.button, isFilled && styles.filled]} {...touchableProps}>
      <Icon name={icon} color="text" size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  filled: { backgroundColor: colors.surfaceRaised },
});
