import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../components/Button';
import { NumberField } from '../components/NumberField';
import { IntervalCard } from '../components/pace/IntervalCard';
import { SpeedCard } from '../components/pace/SpeedCard';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { StartWarningSheet } from '../components/StartWarningSheet';
import { useAppSelector } from '../hooks/useAppStore';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { usePaceForm } from '../hooks/usePaceForm';
import { useRunStart } from '../hooks/useRunStart';
import { spacing } from '../theme';

const MIN_FIELD_WIDTH = 128;

export function FreePaceScreen() {
  const closeScreen = useCloseScreen();
  const protocolId = useAppSelector((state) => state.settings.protocolId);
  const { requestStart, warningSheetProps } = useRunStart();
  const form = usePaceForm(requestStart);
  // With large text, the two fields wrap onto a line each.
  const fieldStyle = { flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };

  return (
    <Screen
      header={<ScreenHeader title="Free Pace" onBack={closeScreen} />}
      shouldScrollToEnd={Boolean(form.legMetresFieldProps.error ?? form.legCountFieldProps.error)}
      footer={<Button label="Start" variant="secondary" icon="play" onPress={form.submitForm} />}
    >
      <IntervalCard intervalSec={form.intervalSec} onChange={form.changeInterval} />
      <SpeedCard speedKmh={form.speedKmh} protocolId={protocolId} />
      <View style={styles.fields}>
        <View style={[styles.field, fieldStyle]}>
          <NumberField
            label="Leg distance"
            suffix="m"
            accent="secondary"
            {...form.legMetresFieldProps}
          />
        </View>
        <View style={[styles.field, fieldStyle]}>
          <NumberField
            label="Legs"
            placeholder="Unlimited"
            accent="secondary"
            {...form.legCountFieldProps}
          />
        </View>
      </View>
      <StartWarningSheet {...warningSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
