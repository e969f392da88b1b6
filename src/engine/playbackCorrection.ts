const RESUME_RETRY_INTERVAL_MS = 500;
const SEEK_THRESHOLD_MS = 250;
/** A seek has its own latency, so unspaced seeks would trigger each other. */
const MIN_SEEK_INTERVAL_MS = 3000;
const SEEK_LEAD_MS = 100;
/** Largest first. A rate change takes effect late, so a small drift needs a small change. */
const RATE_BANDS = [
  { thresholdMs: 40, rateChange: 0.08 },
  { thresholdMs: 20, rateChange: 0.02 },
  { thresholdMs: 12, rateChange: 0.002 },
];
const SETTLED_THRESHOLD_MS = 2;

export interface PlaybackObservation {
  isPaused: boolean;
  playerPositionMs: number;
  clockPositionMs: number;
  msSinceResumeAttempt: number;
  msSinceSeek: number;
}

export type PlaybackCorrection =
  | { type: 'none' }
  | { type: 'resume'; rate: 1 }
  | { type: 'seek'; rate: 1; positionMs: number }
  | { type: 'rate'; rate: number };

/** Steers the player towards the clock. It never seeks backward, so no bleep repeats. */
export function selectPlaybackCorrection(observation: PlaybackObservation): PlaybackCorrection {
  const { isPaused, playerPositionMs, clockPositionMs } = observation;
  if (isPaused) {
    const isRetryDue = observation.msSinceResumeAttempt >= RESUME_RETRY_INTERVAL_MS;
    return isRetryDue ? { type: 'resume', rate: 1 } : { type: 'none' };
  }

  const driftMs = playerPositionMs - clockPositionMs;
  if (driftMs < -SEEK_THRESHOLD_MS && observation.msSinceSeek >= MIN_SEEK_INTERVAL_MS) {
    return { type: 'seek', rate: 1, positionMs: clockPositionMs + SEEK_LEAD_MS };
  }

  const errorMs = Math.abs(driftMs);
  const band = RATE_BANDS.find(({ thresholdMs }) => errorMs > thresholdMs);
  if (band) return { type: 'rate', rate: 1 - Math.sign(driftMs) * band.rateChange };
  return errorMs <= SETTLED_THRESHOLD_MS ? { type: 'rate', rate: 1 } : { type: 'none' };
}
