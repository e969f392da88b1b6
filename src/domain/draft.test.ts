import { adjustDraftScore, applyProfileToDraft, createDraft } from './draft';

/** Stopped during 9-2, so the measured score is 9-1. */
const draft = createDraft(
  {
    id: '7c1e4b52-9a0d-4f6e-8b37-2d5c6e1f0a94',
    startedAt: '2027-01-09T18:00:00.000Z',
    protocolId: 'linear',
    totalShuttles: 67,
    elapsedMs: 496_000,
    status: 'stopped',
    wasLocked: false,
  },
  { ageYears: 25, sex: 'female' },
);

it('adjusts 9-1 down to 8-10 with every derived value', () => {
  expect(adjustDraftScore(draft, 66).result).toMatchObject({
    level: 8,
    shuttle: 10,
    distanceM: 1320,
    speedKmh: 11.5,
    vo2max: 44.6,
    durationSec: 487.758,
  });
});

it('restores the measured duration when adjusted back up', () => {
  expect(adjustDraftScore(adjustDraftScore(draft, 60), 67)).toEqual(draft);
});

it.each([
  [68, 67],
  [0, 1],
])('clamps totalShuttles %d to %d', (totalShuttles, expectedShuttles) => {
  expect(adjustDraftScore(draft, totalShuttles).result.totalShuttles).toBe(expectedShuttles);
});

it('keeps an adjustment when the profile changes', () => {
  const { result } = applyProfileToDraft(adjustDraftScore(draft, 66), {
    ageYears: 14,
    sex: 'male',
  });
  expect(result).toMatchObject({ totalShuttles: 66, ageAtTest: 14, vo2max: 47.5 });
});
