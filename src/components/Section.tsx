import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from './Label';
import { spacing } from '../theme';

interface Props {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <Label text={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.xxs },
});
