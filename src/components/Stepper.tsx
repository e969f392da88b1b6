import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import type { NumberRange } from '../domain/numbers';

interface Props {
  /** Completes the button labels "Decrease …" and "Increase …". */
  valueName: string;
  value: number;
  range: NumberRange;
  step?: number;
  onChange: (value: number) => void;
  children: ReactNode;
}

export function Stepper({ valueName, value, range, step = 1, onChange, children }: Props) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${valueName}`}
        isFilled
        disabled={value <= range.min}
        onPress={() => onChange(value - step)}
      />
      {children}
      <IconButton
        icon="add"
        label={`Increase ${valueName}`}
        isFilled
        disabled={value >= range.max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
