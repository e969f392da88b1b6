import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { colors, radius, spacing } from '../theme';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isInCard?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isInCard,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isInCard && styles.cardTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'textMuted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  cardTrack: { backgroundColor: colors.background },
  touchTarget: { flexGrow: 1, padding: spacing.xxs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.segment,
  },
  selectedSegment: { backgroundColor: colors.primary },
});
