import { Banner } from './Banner';
import type { StorageKey } from '../domain/storedState';
import type { StorageFault } from '../store/selectors/storageSelectors';

const KEY_NAMES: Record<StorageKey, string> = {
  profile: 'profile',
  settings: 'settings',
  results: 'results',
  draft: 'unsaved test',
};

const FAULT_TEXT: Record<StorageFault['type'], { predicate: string; message: string }> = {
  rejected: {
    predicate: "couldn't be read",
    message: 'Nothing has been overwritten, and you can still run a test.',
  },
  newerVersion: {
    predicate: 'came from a newer Turnline',
    message: 'Update the app. Nothing has been overwritten, and you can still run a test.',
  },
  corrupt: {
    predicate: 'had damaged data',
    message: 'Turnline loaded what it could, and kept a copy of the original on this phone.',
  },
  onlyInMemory: {
    predicate: "can't be read or saved",
    message: 'Your new test will be lost if Turnline closes. Try again, or export it in Settings.',
  },
  writeFailed: {
    predicate: "couldn't be saved",
    message: 'Keep Turnline open, free up some space on your phone and try again.',
  },
};

interface Props {
  fault: StorageFault | null;
  onRetry: () => void;
  onDismiss: (key: StorageKey) => void;
}

export function StorageFaultBanner({ fault, onRetry, onDismiss }: Props) {
  if (!fault) return null;
  const { predicate, message } = FAULT_TEXT[fault.type];
  return (
    <Banner
      icon="warning"
      title={`Your ${KEY_NAMES[fault.key]} ${predicate}`}
      message={message}
      action={
        fault.type === 'corrupt'
          ? { label: 'Dismiss', onPress: () => onDismiss(fault.key) }
          : { label: 'Try again', onPress: onRetry }
      }
    />
  );
}
