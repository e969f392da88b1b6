import { getToneSamples } from './tones';
import { CUE_TYPES } from '../domain/schedule';

const FULL_SCALE = 32_767;

describe.each(CUE_TYPES)('tone %s', (cueType) => {
  const magnitudes = Array.from(getToneSamples(cueType), Math.abs);

  it('peaks within 1 dB of full scale without clipping', () => {
    expect(Math.max(...magnitudes) / FULL_SCALE).toBeGreaterThan(0.89);
    expect(Math.max(...magnitudes)).toBeLessThan(FULL_SCALE);
  });

  it('starts and ends near zero, so it does not click', () => {
    expect(magnitudes[0]).toBe(0);
    expect(Math.max(...magnitudes.slice(-4)) / FULL_SCALE).toBeLessThan(0.01);
  });
});

it('gives each cue type a different tone', () => {
  const waveforms = CUE_TYPES.map((cueType) => getToneSamples(cueType).join());
  expect(new Set(waveforms).size).toBe(CUE_TYPES.length);
});

it.each(['levelUp', 'finish'])('opens tone %s with the bleep', (cueType) => {
  const bleepSamples = getToneSamples('bleep');
  expect(getToneSamples(cueType).slice(0, bleepSamples.length)).toEqual(bleepSamples);
});
