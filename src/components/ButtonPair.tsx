import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface Props {
  children: [secondaryButton: ReactNode, mainButton: ReactNode];
}

/** Puts two buttons on one line, which leaves more room above the keyboard. */
export function ButtonPair({ children: [secondaryButton, mainButton] }: Props) {
  return (
    <View style={styles.pair}>
      {secondaryButton}
      <View style={styles.main}>{mainButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.xs },
  main: { flex: 1 },
});
