import { selectPlaybackCorrection } from './playbackCorrection';

function selectForDrift(driftMs, overrides = {}) {
  return selectPlaybackCorrection({
    isPaused: false,
    clockPositionMs: 10_000,
    playerPositionMs: 10_000 + driftMs,
    msSinceResumeAttempt: Infinity,
    msSinceSeek: Infinity,
    ...overrides,
  });
}

it('resumes a paused player', () => {
  expect(selectForDrift(-900, { isPaused: true })).toEqual({ type: 'resume', rate: 1 });
});

it('waits 500 ms between resume attempts', () => {
  const correction = selectForDrift(-900, { isPaused: true, msSinceResumeAttempt: 499 });
  expect(correction).toEqual({ type: 'none' });
});

it('seeks 100 ms ahead of the clock when more than 250 ms behind', () => {
  expect(selectForDrift(-251)).toEqual({ type: 'seek', rate: 1, positionMs: 10_100 });
});

it('changes the rate instead of seeking twice in 3 s', () => {
  expect(selectForDrift(-400, { msSinceSeek: 2999 })).toEqual({ type: 'rate', rate: 1.08 });
});

it('never seeks backward', () => {
  expect(selectForDrift(5000)).toEqual({ type: 'rate', rate: 0.92 });
});

it.each([
  [-41, 1.08],
  [-21, 1.02],
  [-13, 1.002],
  [2, 1],
  [13, 0.998],
  [21, 0.98],
  [41, 0.92],
])('corrects driftMs %d with rate %d', (driftMs, rate) => {
  expect(selectForDrift(driftMs)).toEqual({ type: 'rate', rate });
});

it.each([-12, 3])('keeps the rate at driftMs %d', (driftMs) => {
  expect(selectForDrift(driftMs)).toEqual({ type: 'none' });
});
