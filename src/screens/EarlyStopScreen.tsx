import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useAppDispatch } from '../hooks/useAppStore';
import { useRunStepScreen } from '../hooks/useRunStepScreen';
import { closeRun } from '../store/thunks/runThunks';

/** Takes the place of Result when no shuttle was completed. */
export function EarlyStopScreen() {
  const dispatch = useAppDispatch();
  const dismissRun = () => dispatch(closeRun());
  useRunStepScreen({ onBack: dismissRun, exitTab: 'Home' });

  return (
    <Screen
      footer={
        <>
          <Button label="Save" variant="neutral" disabled />
          <Button label="Back to Home" onPress={dismissRun} />
        </>
      }
    >
      <EmptyState
        title="Stopped too early"
        message="A result needs at least one shuttle, and you stopped before the first bleep."
      />
    </Screen>
  );
}
