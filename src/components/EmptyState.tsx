import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { LevelBars } from './LevelBars';
import { spacing } from '../theme';

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ title, message, children }: Props) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <LevelBars height={72} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  illustration: { width: 210, marginBottom: spacing.md },
  message: { maxWidth: 300, marginBottom: spacing.md },
});
