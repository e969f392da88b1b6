import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { colors } from '../theme';

interface Props {
  children: ReactNode;
}

export function ListGroup({ children }: Props) {
  return (
    <Card style={styles.card}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
