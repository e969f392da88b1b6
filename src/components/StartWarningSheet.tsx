import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { StartWarning } from '../domain/runPlan';

const WARNING_TEXT: Record<StartWarning, { title: string; message: string }> = {
  volumeMuted: {
    title: 'Turn your volume up',
    message: "Your media volume is at zero, so you won't hear the bleeps.",
  },
  soundAndHapticsOff: {
    title: 'Sound and haptics are off',
    message: 'Only the screen will tell you when to turn. You can switch them on in Settings.',
  },
};

interface Props {
  warning: StartWarning | null;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function StartWarningSheet({ warning, onConfirm, onDismiss }: Props) {
  if (!warning) return null;
  return (
    <BottomSheet {...WARNING_TEXT[warning]} onDismiss={onDismiss}>
      <Button label="Start anyway" onPress={onConfirm} />
    </BottomSheet>
  );
}
