import { createDraft } from '../../domain/draft';
import { clampToRange } from '../../domain/numbers';
import { getRunProgress } from '../../domain/progress';
import { getPlanStages, type RunPlan } from '../../domain/runPlan';
import { buildSchedule, getLegEndMs } from '../../domain/schedule';
import { getTargetShuttles } from '../../domain/target';
import { selectOpenDraft, selectRunStep } from '../selectors/runSelectors';
import { draftRecorded, draftRemoved } from '../slices/draftSlice';
import { runClosed, runStarted, runStopped, runUpdated } from '../slices/runSlice';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

/** Records the test's score after each shuttle and at the stop, so that it survives a kill. */
function recordDraft(): AppThunk {
  return (dispatch, getState) => {
    const { run, profile } = getState();
    if (run?.plan.mode !== 'test' || run.status === 'countdown') return;
    const { id, startedAt, schedule, status, wasLocked } = run;
    const { protocolId } = run.plan;
    const totalShuttles = getRunProgress(schedule, run.elapsedMs).completedLegs;
    const recordedShuttles = selectOpenDraft(getState())?.measuredShuttles ?? 0;
    if (status === 'running' && totalShuttles === recordedShuttles) return;

    if (totalShuttles === 0) {
      // A draft exists when the first bleep sounded during the hold on Stop.
      dispatch(draftRemoved({ id }));
      return;
    }
    const elapsedMs = status === 'stopped' ? run.elapsedMs : getLegEndMs(schedule, totalShuttles);
    const measurement = { id, startedAt, protocolId, totalShuttles, elapsedMs, status, wasLocked };
    dispatch(draftRecorded(createDraft(measurement, profile)));
  };
}

export function startRun(plan: RunPlan): AppThunk {
  return (dispatch, getState, { services, runController }) => {
    // Ignores the second tap of a double tap.
    if (selectRunStep(getState()) !== null) return;
    const { countdownSec, soundOn, hapticsOn, spokenLevels } = getState().settings;
    const schedule = buildSchedule(getPlanStages(plan), countdownSec);
    const startedAt = services.clock.getDate().toISOString();
    dispatch(runStarted({ id: services.createUuid(), startedAt, plan, schedule }));

    if (plan.mode === 'pace') {
      dispatch(
        settingsChanged({
          lastPaceIntervalSec: plan.intervalSec,
          lastPaceLegMetres: plan.legMetres,
          lastPaceLegCount: plan.legCount,
        }),
      );
    }

    const targetLegCount =
      plan.mode === 'test' && plan.target ? getTargetShuttles(plan.target) : null;
    runController.startRun(
      { schedule, soundOn, hapticsOn, spokenLevels, targetLegCount },
      {
        onUpdate(update) {
          dispatch(runUpdated(update));
          dispatch(recordDraft());
        },
        onFinish() {
          dispatch(runStopped({ elapsedMs: schedule.durationMs }));
          dispatch(recordDraft());
        },
      },
    );
  };
}

/** Stops the run at the moment the hold on Stop began, `holdDurationMs` ago. */
export function stopRun(holdDurationMs: number): AppThunk {
  return (dispatch, getState, { services, runController }) => {
    const { run } = getState();
    if (run?.status !== 'running' || run.monoStartMs === null) return;
    const holdStartMs = services.clock.getMonotonicTimeMs() - holdDurationMs;
    const elapsedMs = clampToRange(holdStartMs - run.monoStartMs, {
      min: 0,
      max: run.schedule.durationMs,
    });
    runController.releaseResources();
    dispatch(runStopped({ elapsedMs }));
    dispatch(recordDraft());
  };
}

/** Cancels a countdown, or dismisses a stopped run that has nothing to save. */
export function closeRun(): AppThunk {
  return (dispatch, _getState, { runController }) => {
    runController.releaseResources();
    dispatch(runClosed());
  };
}
