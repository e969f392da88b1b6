import type { CueType } from '../domain/schedule';

export const SAMPLE_RATE_HZ = 16_000;

interface Note {
  frequencyHz: number;
  startMs: number;
  durationMs: number;
}

const BLEEP_NOTE: Note = { frequencyHz: 1175, startMs: 0, durationMs: 280 };

/** Pitched near 1–2 kHz, where a phone's speaker is loud. Every turn opens with `BLEEP_NOTE`. */
const NOTES: Record<CueType, Note[]> = {
  tick: [{ frequencyHz: 784, startMs: 0, durationMs: 110 }],
  start: [{ frequencyHz: 1568, startMs: 0, durationMs: 650 }],
  bleep: [BLEEP_NOTE],
  levelUp: [
    BLEEP_NOTE,
    { frequencyHz: 1480, startMs: 300, durationMs: 150 },
    { frequencyHz: 1760, startMs: 470, durationMs: 280 },
  ],
  finish: [
    BLEEP_NOTE,
    { frequencyHz: 1175, startMs: 320, durationMs: 120 },
    { frequencyHz: 1175, startMs: 480, durationMs: 120 },
    { frequencyHz: 1568, startMs: 640, durationMs: 760 },
  ],
};

/** Overtones keep a note audible over footsteps and echo. */
const HARMONIC_GAINS = [1, 0.25, 0.1];
const PEAK_AMPLITUDE = 0.95 * 32_767;
const WAVETABLE_SIZE = 2048;
const ATTACK_MS = 3;
const RELEASE_MS = 45;

export function getSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

export function getToneDurationMs(cueType: CueType): number {
  return Math.max(...NOTES[cueType].map(({ startMs, durationMs }) => startMs + durationMs));
}

/** Computes one cycle at `PEAK_AMPLITUDE`, so that a note needs no trigonometry. */
function createWavetable(): number[] {
  const cycle = Array.from({ length: WAVETABLE_SIZE }, (_, tableIndex) => {
    const phase = (2 * Math.PI * tableIndex) / WAVETABLE_SIZE;
    return HARMONIC_GAINS.reduce(
      (sum, gain, index) => sum + gain * Math.sin((index + 1) * phase),
      0,
    );
  });
  const peak = Math.max(...cycle);
  return cycle.map((value) => (value / peak) * PEAK_AMPLITUDE);
}

const wavetable = createWavetable();

function synthesizeNote({ frequencyHz, durationMs }: Note): Int16Array {
  const samples = new Int16Array(getSampleCount(durationMs));
  for (let sampleIndex = 0; sampleIndex < samples.length; sampleIndex += 1) {
    const timeMs = (sampleIndex * 1000) / SAMPLE_RATE_HZ;
    const tableIndex = Math.round((timeMs / 1000) * frequencyHz * WAVETABLE_SIZE) % WAVETABLE_SIZE;
    // Ramping both ends to zero prevents a click.
    const envelope = Math.min(1, timeMs / ATTACK_MS, (durationMs - timeMs) / RELEASE_MS);
    samples[sampleIndex] = Math.round((wavetable[tableIndex] ?? 0) * envelope);
  }
  return samples;
}

function synthesizeTone(cueType: CueType): Int16Array {
  const samples = new Int16Array(getSampleCount(getToneDurationMs(cueType)));
  for (const note of NOTES[cueType]) {
    samples.set(synthesizeNote(note), getSampleCount(note.startMs));
  }
  return samples;
}

const toneCache: Partial<Record<CueType, Int16Array>> = {};

export function getToneSamples(cueType: CueType): Int16Array {
  return (toneCache[cueType] ??= synthesizeTone(cueType));
}
