import { StyleSheet, View } from 'react-native';

import { AppText, MaxFontScaleContext } from './AppText';
import { Card } from './Card';
import { colors, LIMITED_FONT_SCALE, spacing } from '../theme';

/** A longer value, such as 1:00:00, needs smaller type to fit a third of a narrow phone. */
const MAX_LARGE_VALUE_LENGTH = 5;

interface Stat {
  value: string;
  label: string;
}

interface Props {
  stats: Stat[];
}

export function StatRow({ stats }: Props) {
  const hasLongValue = stats.some(({ value }) => value.length > MAX_LARGE_VALUE_LENGTH);
  return (
    <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
      <Card style={styles.card}>
        {stats.map(({ value, label }, index) => (
          <View
            key={label}
            accessible
            aria-label={`${value} ${label}`}
            style={[styles.stat, index > 0 && styles.divider]}
          >
            <AppText
              variant={hasLongValue ? 'figure' : 'heading'}
              numberOfLines={1}
              adjustsFontSizeToFit={hasLongValue}
              maxFontSizeMultiplier={1}
            >
              {value}
            </AppText>
            <AppText variant="small" color="textMuted" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </Card>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  stat: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xxs },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
