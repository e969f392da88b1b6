import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LEVEL_TABLES } from '../src/domain/protocol';
import { buildSchedule, getCue, getTestStages } from '../src/domain/schedule';

const HEADER_BYTES = 44;
const START_TONE_POSITION_MS = 5500;
/** Longer than the gaps between the notes of one tone. */
const MIN_SILENCE_MS = 200;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'turnline-track-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function runScript(...scriptArguments) {
  const nodeArguments = ['--import', 'tsx', 'scripts/renderTrack.ts', ...scriptArguments];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

/** Returns each tone's onset as an offset from the start tone. */
function findOnsetsMs(wavFile) {
  const samplesPerMs = wavFile.readUInt32LE(24) / 1000;
  const samples = new Int16Array(wavFile.buffer, wavFile.byteOffset + HEADER_BYTES);
  const onsetsMs = [];
  let lastSoundMs = -Infinity;
  samples.forEach((sample, sampleIndex) => {
    if (sample === 0) return;
    const offsetMs = sampleIndex / samplesPerMs - START_TONE_POSITION_MS;
    if (offsetMs - lastSoundMs > MIN_SILENCE_MS) onsetsMs.push(offsetMs);
    lastSoundMs = offsetMs;
  });
  return onsetsMs;
}

describe.each([
  { protocolId: 'linear', extraArguments: [], shuttleCount: 229, durationSec: 1269.634 },
  { protocolId: 'ncf', extraArguments: ['ncf'], shuttleCount: 247, durationSec: 1321.15 },
])('the $protocolId track', ({ protocolId, extraArguments, shuttleCount, durationSec }) => {
  let wavFile;
  let onsetsMs;
  beforeAll(() => {
    const outputPath = path.join(outputDirectory, `${protocolId}.wav`);
    runScript(outputPath, ...extraArguments);
    wavFile = readFileSync(outputPath);
    onsetsMs = findOnsetsMs(wavFile);
  });

  it('declares its true length in the header', () => {
    expect(wavFile.readUInt32LE(4)).toBe(wavFile.length - 8);
    expect(wavFile.readUInt32LE(40)).toBe(wavFile.length - HEADER_BYTES);
  });

  it(`holds 5 ticks, the start tone and ${shuttleCount} bleeps in ${durationSec} s`, () => {
    expect(onsetsMs).toHaveLength(5 + 1 + shuttleCount);
    expect(Math.abs(onsetsMs.at(-1) - durationSec * 1000)).toBeLessThanOrEqual(1);
  });

  it('starts every tone within 1 ms of its offset', () => {
    const schedule = buildSchedule(getTestStages(LEVEL_TABLES[protocolId]), 5);
    const errorsMs = onsetsMs.map((onsetMs, cueIndex) =>
      Math.abs(onsetMs - getCue(schedule, cueIndex).offsetMs),
    );
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(1);
  });
});

it.each([
  [[], 'output_path is required'],
  [['track.wav', 'police'], 'protocol id must be linear or ncf, received police'],
  [[outputDirectory], 'output_path is not writable'],
])('rejects invalid arguments (case %#)', (scriptArguments, expectedMessage) => {
  const { status, stderr } = runScript(...scriptArguments);
  expect(status).toBe(1);
  expect(stderr).toContain(expectedMessage);
});
