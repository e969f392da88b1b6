import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { selectRunStep } from '../store/selectors/runSelectors';
import { stopRun } from '../store/thunks/runThunks';

interface Props {
  onReset: () => void;
}

export function ErrorScreen({ onReset }: Props) {
  const dispatch = useAppDispatch();
  const runStep = useAppSelector(selectRunStep);

  // The engine is outside React, so the bleeps go on and the runner still needs a way to stop.
  function stopAndReset() {
    dispatch(stopRun(0));
    onReset();
  }

  return (
    <Screen
      footer={
        <>
          <Button label={runStep ? 'Back to your run' : 'Back to Home'} onPress={onReset} />
          {runStep === 'Run' && (
            <Button label="Stop the run" variant="neutral" icon="stop" onPress={stopAndReset} />
          )}
        </>
      }
    >
      <EmptyState
        title="Something went wrong"
        message="Turnline couldn't show that screen. Your results are safe."
      />
    </Screen>
  );
}
