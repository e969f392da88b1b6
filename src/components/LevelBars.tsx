import { StyleSheet, View } from 'react-native';

import { LEVEL_COUNT } from '../domain/protocol';
import { colors, spacing } from '../theme';

const LEVELS = Array.from({ length: LEVEL_COUNT }, (_, index) => index + 1);
const FIRST_BAR_HEIGHT_RATIO = 0.25;

interface Props {
  currentLevel?: number;
  targetLevel?: number;
  height?: number;
}

function getBarColor(level: number, currentLevel: number): string {
  if (level === currentLevel) return colors.primary;
  return level < currentLevel ? colors.primaryDim : colors.border;
}

/** Decorative: the level and the target always appear as text on the same screen. */
export function LevelBars({ currentLevel = 0, targetLevel, height = 48 }: Props) {
  const heightStep = (height * (1 - FIRST_BAR_HEIGHT_RATIO)) / (LEVEL_COUNT - 1);
  return (
    <View aria-hidden style={styles.bars}>
      {LEVELS.map((level) => (
        <View
          key={level}
          style={[
            styles.bar,
            {
              height: height - (LEVEL_COUNT - level) * heightStep,
              backgroundColor: getBarColor(level, currentLevel),
            },
          ]}
        >
          {level === targetLevel && <View style={[styles.bar, styles.targetOutline]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  bar: { flex: 1, borderRadius: 3 },
  targetOutline: { borderWidth: 2, borderColor: colors.highlight },
});
