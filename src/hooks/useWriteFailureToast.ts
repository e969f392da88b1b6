import { useEffect, useEffectEvent } from 'react';

import { useAppSelector } from './useAppStore';
import { useShowToast } from './useShowToast';

export function useWriteFailureToast(): void {
  const showToast = useShowToast();
  const failedWriteKeys = useAppSelector((state) => state.failedWriteKeys);
  const isRunning = useAppSelector((state) => state.run?.status === 'running');

  const reportFailure = useEffectEvent(() => {
    // A runner cannot act on it, and the write at Stop will report it.
    if (isRunning) return;
    const subject = failedWriteKeys.includes('results') ? 'result' : 'changes';
    showToast(`Your ${subject} couldn't be saved. Free up some space and try again.`);
  });
  useEffect(() => {
    if (failedWriteKeys.length > 0) reportFailure();
  }, [failedWriteKeys]);
}
