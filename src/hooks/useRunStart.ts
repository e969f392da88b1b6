import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';
import {
  createTestPlan,
  getStartWarning,
  type RunPlan,
  type StartWarning,
} from '../domain/runPlan';
import { startRun } from '../store/thunks/runThunks';

/** Starts a run, after a warning if the runner would miss the bleeps. */
export function useRunStart() {
  const dispatch = useAppDispatch();
  const { mediaVolume } = useServices();
  const settings = useAppSelector((state) => state.settings);
  const [pending, setPending] = useState<{ plan: RunPlan; warning: StartWarning } | null>(null);

  async function requestStart(plan: RunPlan) {
    Keyboard.dismiss();
    const warning = getStartWarning(settings, await mediaVolume.getVolume());
    if (warning) setPending({ plan, warning });
    else dispatch(startRun(plan));
  }

  return {
    requestStart,
    requestTestStart: () => requestStart(createTestPlan(settings)),
    warningSheetProps: {
      warning: pending?.warning ?? null,
      onDismiss: () => setPending(null),
      onConfirm() {
        setPending(null);
        if (pending) dispatch(startRun(pending.plan));
      },
    },
  };
}
