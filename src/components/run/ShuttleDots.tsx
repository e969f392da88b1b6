import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';

const MAX_ROW_WIDTH = 144;
const MAX_DOT_SIZE = 11;
const DOT_GAP = 3;

interface Props {
  shuttleCount: number;
  currentShuttle: number;
}

function getDotColor(shuttle: number, currentShuttle: number): string {
  if (shuttle === currentShuttle) return colors.text;
  return shuttle < currentShuttle ? colors.primary : colors.border;
}

export function ShuttleDots({ shuttleCount, currentShuttle }: Props) {
  const size = Math.min(MAX_DOT_SIZE, MAX_ROW_WIDTH / shuttleCount - DOT_GAP);
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: shuttleCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { width: size, backgroundColor: getDotColor(index + 1, currentShuttle) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: DOT_GAP, marginBottom: spacing.xs },
  dot: { aspectRatio: 1, borderRadius: radius.pill },
});
