import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { AudioInterruptionBanner } from '../components/run/AudioInterruptionBanner';
import { CountdownDigit } from '../components/run/CountdownDigit';
import { FixedScreen } from '../components/run/FixedScreen';
import { formatPace, formatTenths } from '../domain/format';
import { getRunProgress } from '../domain/progress';
import { getLevel, LEVEL_TABLES, SHUTTLE_METRES } from '../domain/protocol';
import type { RunPlan } from '../domain/runPlan';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useLastDefined } from '../hooks/useLastDefined';
import { useRunStepScreen } from '../hooks/useRunStepScreen';
import { useServices } from '../hooks/useServices';
import { selectRunWithStatus } from '../store/selectors/runSelectors';
import { closeRun } from '../store/thunks/runThunks';
import { colors, spacing } from '../theme';

const DOUBLE_TAP_INTERVAL_MS = 400;

function describeFirstLeg(plan: RunPlan): string {
  if (plan.mode === 'pace') return formatPace(plan);
  const { speedKmh } = getLevel(LEVEL_TABLES[plan.protocolId], 1);
  return `Level 1 · ${formatTenths(speedKmh)} km/h · ${SHUTTLE_METRES} m`;
}

export function CountdownScreen() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const run = useLastDefined(useAppSelector((state) => selectRunWithStatus(state, 'countdown')));
  const [openedAtMs] = useState(() => clock.getMonotonicTimeMs());
  const cancelRun = () => dispatch(closeRun());
  useRunStepScreen({ onBack: cancelRun });
  if (!run) return null;

  // Cancel appears where Start was, so the second tap of a double tap lands on it.
  function handleCancelPress() {
    if (clock.getMonotonicTimeMs() - openedAtMs >= DOUBLE_TAP_INTERVAL_MS) cancelRun();
  }

  const { plan, schedule, elapsedMs } = run;
  const accent = plan.mode === 'test' ? 'primary' : 'secondary';
  return (
    <FixedScreen>
      <LinearGradient
        colors={[colors[`${accent}Tint`], colors.background]}
        locations={[0, 0.7]}
        style={StyleSheet.absoluteFill}
      />
      {run.isAudioInterrupted && <AudioInterruptionBanner />}
      <View style={styles.content}>
        {plan.mode === 'test' && plan.protocolId === 'ncf' && <Badge text="NCF speeds" />}
        <AppText role="heading" variant="title">
          Get to the line
        </AppText>
        <CountdownDigit
          remainingSec={getRunProgress(schedule, elapsedMs).remainingCountdownSec}
          accent={accent}
        />
        <AppText variant="bodyStrong" color="textMuted">
          {describeFirstLeg(plan)}
        </AppText>
      </View>
      <Button label="Cancel" variant="neutral" onPress={handleCancelPress} />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
