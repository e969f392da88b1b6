import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { formatTenths } from '../../domain/format';
import { PACE_INTERVAL_RANGE_SEC, PACE_INTERVAL_STEP_SEC } from '../../domain/pace';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Label } from '../Label';
import { Row } from '../Row';
import { Stepper } from '../Stepper';

interface Props {
  intervalSec: number;
  onChange: (intervalSec: number) => void;
}

export function IntervalCard({ intervalSec, onChange }: Props) {
  const { min, max } = PACE_INTERVAL_RANGE_SEC;
  const intervalInWords = `${formatTenths(intervalSec)} seconds`;
  return (
    <Card style={styles.card}>
      <Label text="Bleep every" align="center" />
      <Stepper
        valueName="interval"
        value={intervalSec}
        range={PACE_INTERVAL_RANGE_SEC}
        step={PACE_INTERVAL_STEP_SEC}
        onChange={onChange}
      >
        <View accessible aria-label={intervalInWords} style={styles.reading}>
          <AppText variant="display" style={styles.value}>
            {formatTenths(intervalSec)}
          </AppText>
          <AppText color="textMuted" maxFontSizeMultiplier={1}>
            s
          </AppText>
        </View>
      </Stepper>
      <Slider
        accessibilityLabel="Interval"
        accessibilityValue={{ text: intervalInWords }}
        minimumValue={min}
        maximumValue={max}
        step={PACE_INTERVAL_STEP_SEC}
        value={intervalSec}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.secondary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.text}
        thumbSize={28}
        style={styles.slider}
      />
      <Row justify="space-between">
        {[min, max].map((limitSec) => (
          <AppText key={limitSec} variant="small" color="textMuted">
            {formatTenths(limitSec)} s
          </AppText>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs },
  // "15.0 s" must fit between the two buttons on a 320 pt screen.
  value: { fontSize: 76 },
  slider: { height: TOUCH_TARGET_SIZE },
});
