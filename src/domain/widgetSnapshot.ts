import { getVo2maxChange } from './history';
import type { TestResult } from './result';

export interface WidgetSnapshot {
  latestVo2: number | null;
  latestDate: string | null;
  deltaVo2: number | null;
}

export function createWidgetSnapshot(resultsNewestFirst: readonly TestResult[]): WidgetSnapshot {
  const [latest, previous] = resultsNewestFirst;
  return {
    latestVo2: latest?.vo2max ?? null,
    latestDate: latest?.startedAt ?? null,
    deltaVo2: latest && previous ? getVo2maxChange(latest, previous) : null,
  };
}
