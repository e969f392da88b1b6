import { getTotalShuttles, LEVEL_TABLES } from '../../src/domain/protocol';
import { createTestResult, type TestResult } from '../../src/domain/result';
import { buildSchedule, getLegEndMs, getTestStages } from '../../src/domain/schedule';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';
import {
  EMPTY_STORED_STATE,
  indexResultsById,
  type StoredState,
} from '../../src/domain/storedState';

let uuidCount = 0;

export function createSequentialUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

/** Builds an adult's phone result, whose derived fields follow `level`, `shuttle` and `protocolId`. */
export function buildResult(overrides: Partial<TestResult> = {}): TestResult {
  const { level = 9, shuttle = 4, protocolId = 'linear' } = overrides;
  const levels = LEVEL_TABLES[protocolId];
  const totalShuttles = getTotalShuttles(levels, { level, shuttle });
  const measurement = {
    id: createSequentialUuid(),
    startedAt: '2027-01-05T12:00:00.000Z',
    protocolId,
    totalShuttles,
    elapsedMs: getLegEndMs(buildSchedule(getTestStages(levels), 0), totalShuttles) + 1500,
  };
  return { ...createTestResult(measurement, { ageYears: 25, sex: 'female' }), ...overrides };
}

export interface StoredStateOptions {
  ageYears?: number | null;
  settings?: Partial<Settings>;
  results?: TestResult[];
}

/** Builds the storage of a user who has completed Onboarding. */
export function buildStoredState(options: StoredStateOptions = {}): StoredState {
  const { ageYears = 25, settings, results = [] } = options;
  return {
    profile: { ageYears, sex: 'female', updatedAt: '2026-08-01T12:00:00.000Z' },
    settings: { ...DEFAULT_SETTINGS, ...settings },
    results: { ...EMPTY_STORED_STATE.results, resultsById: indexResultsById(results) },
    draft: EMPTY_STORED_STATE.draft,
  };
}
