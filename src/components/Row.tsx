import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface Props {
  children: ReactNode;
  justify?: 'center' | 'space-between';
  align?: 'center' | 'baseline';
}

/** Wraps, so that large text moves an item to the next line instead of clipping it. */
export function Row({ children, justify, align = 'center' }: Props) {
  return (
    <View style={[styles.row, { justifyContent: justify, alignItems: align }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.xxs },
});
