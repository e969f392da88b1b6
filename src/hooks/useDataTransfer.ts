import { useState } from 'react';

import { useAppDispatch } from './useAppStore';
import { useShowToast } from './useShowToast';
import {
  type ExportFormat,
  exportResults,
  restoreBackup,
  type RestoreOutcome,
} from '../store/thunks/transferThunks';

export function useDataTransfer() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isBusy, setIsBusy] = useState(false);
  const [restoreOutcome, setRestoreOutcome] = useState<RestoreOutcome | null>(null);

  return {
    isBusy,
    restoreOutcome,
    dismissRestoreOutcome: () => setRestoreOutcome(null),
    async startExport(exportFormat: ExportFormat) {
      setIsBusy(true);
      const isShared = await dispatch(exportResults(exportFormat));
      setIsBusy(false);
      if (!isShared) showToast("The file couldn't be shared. Check your free space and try again.");
    },
    async startRestore() {
      setIsBusy(true);
      setRestoreOutcome(await dispatch(restoreBackup()));
      setIsBusy(false);
    },
  };
}
