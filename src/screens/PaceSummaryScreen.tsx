import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { ResultHero } from '../components/result/ResultHero';
import { Screen } from '../components/Screen';
import { StatRow } from '../components/StatRow';
import { formatDuration, formatInteger, formatTenths } from '../domain/format';
import { getPaceSpeedKmh } from '../domain/pace';
import { getRunProgress } from '../domain/progress';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useLastDefined } from '../hooks/useLastDefined';
import { useRunStepScreen } from '../hooks/useRunStepScreen';
import { closeRun } from '../store/thunks/runThunks';
import { spacing } from '../theme';

export function PaceSummaryScreen() {
  const dispatch = useAppDispatch();
  const run = useLastDefined(useAppSelector((state) => state.run));
  const dismissRun = () => dispatch(closeRun());
  useRunStepScreen({ onBack: dismissRun, exitTab: 'Home' });
  if (run?.plan.mode !== 'pace') return null;

  const { intervalSec, legMetres } = run.plan;
  const { completedLegs, phase } = getRunProgress(run.schedule, run.elapsedMs);
  return (
    <Screen footer={<Button label="Done" variant="secondary" onPress={dismissRun} />}>
      <View style={styles.summary}>
        <ResultHero
          value={formatInteger(completedLegs)}
          caption={`${completedLegs === 1 ? 'leg' : 'legs'} of ${legMetres} m at ${formatTenths(intervalSec)} s`}
          color="secondary"
        >
          {phase === 'finished' ? (
            <Badge icon="checkmark-circle" variant="positive" text="Session complete" />
          ) : (
            <Badge icon="stop-circle" text="Session stopped" />
          )}
        </ResultHero>
        <StatRow
          stats={[
            { value: formatInteger(completedLegs * legMetres), label: 'metres' },
            { value: formatDuration(run.elapsedMs / 1000), label: 'duration' },
            { value: formatTenths(getPaceSpeedKmh(legMetres, intervalSec)), label: 'km/h' },
          ]}
        />
        <AppText variant="caption" color="textMuted" align="center">
          These settings are ready for next time. Pace sessions aren&apos;t added to History.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
