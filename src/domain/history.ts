import { roundToTenth } from './numbers';
import type { ProtocolId } from './protocol';
import type { TestResult } from './result';

export type PersonalBests = Partial<Record<ProtocolId, TestResult>>;

export function sortNewestFirst(results: readonly TestResult[]): TestResult[] {
  // localeCompare would call into Intl for every pair.
  return [...results].sort((a, b) => {
    if (a.startedAt === b.startedAt) return 0;
    return a.startedAt < b.startedAt ? 1 : -1;
  });
}

/** Scores of different protocols are not comparable. A tie goes to the earlier result. */
export function findPersonalBests(resultsNewestFirst: readonly TestResult[]): PersonalBests {
  const bests: PersonalBests = {};
  for (const result of resultsNewestFirst) {
    if (result.totalShuttles >= (bests[result.protocolId]?.totalShuttles ?? 0)) {
      bests[result.protocolId] = result;
    }
  }
  return bests;
}

export function findPreviousResult(
  resultsNewestFirst: readonly TestResult[],
  result: TestResult,
): TestResult | undefined {
  return resultsNewestFirst.find((candidate) => candidate.startedAt < result.startedAt);
}

export function getVo2maxChange(result: TestResult, previousResult: TestResult): number {
  return roundToTenth(result.vo2max - previousResult.vo2max);
}
