import { getSampleCount, getToneSamples } from './tones';
import { BYTES_PER_SAMPLE, encodeSamples, encodeWavHeader, WAV_HEADER_BYTES } from './wav';
import { getRunProgress } from '../domain/progress';
import { type Cue, getCue, type Schedule } from '../domain/schedule';
import type { FileChunk } from '../services/trackFiles';

/** Gives the run time to align its clock with playback before the first tick. */
const LEADING_SILENCE_MS = 500;
/** Longer than any tone, so playback never reaches the end of a track that is still in use. */
const TAIL_DURATION_MS = 3000;
const MAX_LEGS_DURATION_MS = 3_600_000;

/** The part of a schedule that one audio file plays. Offsets are the schedule's. */
export interface Track {
  startOffsetMs: number;
  lastCueOffsetMs: number;
  cues: readonly Cue[];
}

function planTrack(schedule: Schedule, startOffsetMs: number, firstCueIndex: number): Track {
  const maxOffsetMs = Math.max(startOffsetMs, 0) + MAX_LEGS_DURATION_MS;
  const cues: Cue[] = [];
  for (let cueIndex = firstCueIndex; cueIndex < schedule.cueCount; cueIndex += 1) {
    const cue = getCue(schedule, cueIndex);
    if (cue.offsetMs > maxOffsetMs) break;
    cues.push(cue);
  }
  return { startOffsetMs, lastCueOffsetMs: cues.at(-1)?.offsetMs ?? startOffsetMs, cues };
}

export function getFirstTrackOffsetMs(schedule: Schedule): number {
  return getCue(schedule, 0).offsetMs - LEADING_SILENCE_MS;
}

export function planFirstTrack(schedule: Schedule): Track {
  return planTrack(schedule, getFirstTrackOffsetMs(schedule), 0);
}

export function planNextTrack(schedule: Schedule, startOffsetMs: number): Track {
  const { completedLegs } = getRunProgress(schedule, startOffsetMs);
  return planTrack(schedule, startOffsetMs, schedule.countdownSec + completedLegs + 1);
}

function createChunk(sampleIndex: number, samples: Int16Array): FileChunk {
  return {
    byteOffset: WAV_HEADER_BYTES + sampleIndex * BYTES_PER_SAMPLE,
    bytes: encodeSamples(samples),
  };
}

/** Renders a sparse WAV file: the gaps between the chunks read as zero, which is silence. */
export function renderTrack(track: Track, { soundOn }: { soundOn: boolean }): FileChunk[] {
  const getSampleIndex = (offsetMs: number) => getSampleCount(offsetMs - track.startOffsetMs);
  const sampleCount = getSampleIndex(track.lastCueOffsetMs + TAIL_DURATION_MS);
  const audibleCues = soundOn ? track.cues : [];
  return [
    { byteOffset: 0, bytes: encodeWavHeader(sampleCount) },
    ...audibleCues.map((cue) =>
      createChunk(getSampleIndex(cue.offsetMs), getToneSamples(cue.type)),
    ),
    // Writing the last sample extends the file to its full length.
    createChunk(sampleCount - 1, new Int16Array(1)),
  ];
}
