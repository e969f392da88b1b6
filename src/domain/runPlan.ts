import type { PaceSettings } from './pace';
import { LEVEL_TABLES, type ProtocolId } from './protocol';
import { getPaceStages, getTestStages, type Stage } from './schedule';
import type { Settings } from './settings';
import { getTargetForProtocol, type Target } from './target';

export interface TestPlan {
  mode: 'test';
  protocolId: ProtocolId;
  target: Target | null;
}

export interface PacePlan extends PaceSettings {
  mode: 'pace';
}

export type RunPlan = TestPlan | PacePlan;

export type StartWarning = 'volumeMuted' | 'soundAndHapticsOff';

export function createTestPlan({ protocolId, target }: Settings): TestPlan {
  return { mode: 'test', protocolId, target: getTargetForProtocol(target, protocolId) };
}

export function getPlanStages(plan: RunPlan): Stage[] {
  return plan.mode === 'test'
    ? getTestStages(LEVEL_TABLES[plan.protocolId])
    : getPaceStages(plan.intervalSec, plan.legCount);
}

export function getStartWarning(settings: Settings, mediaVolume: number): StartWarning | null {
  if (settings.soundOn) return mediaVolume === 0 ? 'volumeMuted' : null;
  return settings.hapticsOn ? null : 'soundAndHapticsOff';
}
