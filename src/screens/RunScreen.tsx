import { useCallback } from 'react';

import { AudioInterruptionBanner } from '../components/run/AudioInterruptionBanner';
import { FixedScreen } from '../components/run/FixedScreen';
import { HoldToStopButton } from '../components/run/HoldToStopButton';
import { PaceDashboard } from '../components/run/PaceDashboard';
import { TestDashboard } from '../components/run/TestDashboard';
import { getRunProgress } from '../domain/progress';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useLastDefined } from '../hooks/useLastDefined';
import { useRunStepScreen } from '../hooks/useRunStepScreen';
import { selectRunWithStatus } from '../store/selectors/runSelectors';
import { stopRun } from '../store/thunks/runThunks';

export function RunScreen() {
  const dispatch = useAppDispatch();
  const run = useLastDefined(useAppSelector((state) => selectRunWithStatus(state, 'running')));
  const handleStop = useCallback(
    (holdDurationMs: number) => dispatch(stopRun(holdDurationMs)),
    [dispatch],
  );
  useRunStepScreen();
  if (!run) return null;

  const { plan, schedule, elapsedMs, isInBackground } = run;
  const timingProps = { progress: getRunProgress(schedule, elapsedMs), elapsedMs, isInBackground };
  return (
    <FixedScreen>
      {run.isAudioInterrupted && <AudioInterruptionBanner />}
      {plan.mode === 'test' ? (
        <TestDashboard plan={plan} {...timingProps} />
      ) : (
        <PaceDashboard plan={plan} {...timingProps} />
      )}
      <HoldToStopButton onStop={handleStop} />
    </FixedScreen>
  );
}
