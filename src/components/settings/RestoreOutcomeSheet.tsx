import { formatCount, formatInteger } from '../../domain/format';
import type { RestoreOutcome } from '../../store/thunks/transferThunks';
import { BottomSheet } from '../BottomSheet';

interface Props {
  outcome: RestoreOutcome;
  onDismiss: () => void;
}

function describeOutcome(outcome: RestoreOutcome): { title: string; message: string } {
  if (outcome.status === 'rejected') {
    return { title: 'Nothing was restored', message: outcome.message };
  }
  const counts =
    `${formatCount(outcome.addedCount, 'result')} added, ` +
    `${formatInteger(outcome.existingCount)} already here.`;
  return outcome.isPersisted
    ? { title: 'Backup restored', message: counts }
    : {
        title: 'Restored, but not saved',
        message: `${counts} Keep the backup file, and free up some space on your phone.`,
      };
}

export function RestoreOutcomeSheet({ outcome, onDismiss }: Props) {
  return <BottomSheet {...describeOutcome(outcome)} dismissLabel="Done" onDismiss={onDismiss} />;
}
