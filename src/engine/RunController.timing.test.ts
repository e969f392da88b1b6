import { assert, asyncProperty, integer } from 'fast-check';

import { playerBehaviorArbitrary } from '../../test/support/arbitraries';
import { SimulatedRun, TEST_SCHEDULE } from '../../test/support/SimulatedRun';
import { getRunProgress } from '../domain/progress';
import { buildSchedule, getLegEndMs, getPaceStages } from '../domain/schedule';

const HOUR_MS = 3_600_000;

function startRunWithPlayer(behavior, options = {}) {
  const run = new SimulatedRun(options);
  run.services.audio.behavior = behavior;
  return run.startRun();
}

function getDriftMs(run) {
  const [player] = run.services.audio.players;
  const trackStartMs = run.monoStartMs - 5500;
  return player.getState().positionMs - (run.services.clock.getMonotonicTimeMs() - trackStartMs);
}

describe('a whole test', () => {
  it('sounds all 229 bleeps once and within 25 ms on any tolerated player', async () => {
    const property = asyncProperty(playerBehaviorArbitrary, async (behavior) => {
      const run = startRunWithPlayer(behavior);
      await run.advancePastFinish();

      const tones = run.services.audio.getPlayedTones();
      expect(tones).toHaveLength(5 + 1 + 229);
      expect(run.getMaxErrorMs(tones)).toBeLessThanOrEqual(25);
    });
    await assert(property, { seed: 1, numRuns: 12 });
  });

  it('keeps every haptic within 50 ms after the player fails', async () => {
    const run = new SimulatedRun().startRun();
    await run.advanceToOffset(20_000);
    run.services.audio.failPlayback();
    await run.advancePastFinish();

    expect(run.services.haptics.pulses).toHaveLength(5 + 1 + 229);
    expect(run.getMaxErrorMs(run.services.haptics.pulses)).toBeLessThanOrEqual(50);
  });

  it('misses no bleep while JavaScript stalls for 10 s', async () => {
    const run = new SimulatedRun().startRun();
    await run.advanceToOffset(30_000);
    run.services.clock.blockJavaScript(10_000);
    await run.advanceToOffset(64_000);

    const tones = run.services.audio.getPlayedTones();
    expect(tones).toHaveLength(5 + 1 + 7);
    expect(run.getMaxErrorMs(tones)).toBeLessThanOrEqual(25);
  });

  it('is within 25 ms of the clock again 1.5 s after a 35 ms underrun', async () => {
    const run = new SimulatedRun().startRun();
    await run.advanceToOffset(20_000);
    run.services.audio.players.forEach((player) => player.simulateUnderrun(35));
    await run.advanceToOffset(21_500);

    expect(Math.abs(getDriftMs(run))).toBeLessThanOrEqual(25);
  });

  it('skips the haptics of cues whose offsetMs passed while JavaScript was stalled', async () => {
    const run = new SimulatedRun().startRun();
    await run.advanceToOffset(10_000);
    run.services.clock.blockJavaScript(30_000);
    await run.advanceToOffset(46_000);

    expect(run.getOffsetsMs(run.services.haptics.pulses).slice(-2)).toEqual([9000, 45_000]);
  });
});

describe.each([
  { name: 'a 40 s call', durationMs: 40_000, interrupt: (audio) => audio.startCall(40_000) },
  { name: 'a headphone unplug', durationMs: 0, interrupt: (audio) => audio.unplugHeadphones() },
])('after $name', ({ durationMs, interrupt }) => {
  /** Calls `check` 5 s after the interruption ends, for many players and start offsets. */
  async function checkRecovery(check) {
    const startOffsetArbitrary = integer({ min: 10_000, max: 30_000 });
    const property = asyncProperty(
      playerBehaviorArbitrary,
      startOffsetArbitrary,
      async (behavior, startOffsetMs) => {
        const run = startRunWithPlayer(behavior);
        await run.advanceToOffset(startOffsetMs);
        interrupt(run.services.audio);
        const offsetMs = startOffsetMs + durationMs + 5000;
        await run.advanceToOffset(offsetMs);
        check(run, offsetMs);
      },
    );
    await assert(property, { seed: 2, numRuns: 50 });
  }

  it('is within 50 ms of the clock again 5 s later', () =>
    checkRecovery((run) => expect(Math.abs(getDriftMs(run))).toBeLessThanOrEqual(50)));

  it('reports the count of the true elapsed time', () =>
    checkRecovery((run, offsetMs) => {
      expect(getRunProgress(TEST_SCHEDULE, run.lastUpdate.elapsedMs).completedLegs).toBe(
        getRunProgress(TEST_SCHEDULE, offsetMs).completedLegs,
      );
    }));

  it('plays no burst of missed bleeps', () =>
    checkRecovery((run) => {
      const offsetsMs = run.getOffsetsMs(run.services.audio.getPlayedTones()).slice(5);
      const gapsMs = offsetsMs.slice(1).map((offsetMs, index) => offsetMs - offsetsMs[index]);
      expect(Math.min(...gapsMs)).toBeGreaterThan(8000);
    }));
});

describe.each([3.5, 15])('a three-hour unlimited session at %d s', (intervalSec) => {
  const schedule = buildSchedule(getPaceStages(intervalSec, null), 5);
  const run = new SimulatedRun({ schedule });
  beforeAll(() => run.startRun().advanceToOffset(3 * HOUR_MS + 500));

  it('sounds every bleep once and within 50 ms', () => {
    const tones = run.services.audio.getPlayedTones();
    expect(tones).toHaveLength(5 + 1 + Math.floor((3 * 3600) / intervalSec));
    expect(run.getMaxErrorMs(tones)).toBeLessThanOrEqual(50);
  });

  it('holds at most two tracks of about an hour each', () => {
    const hourBytes = 3600 * 16_000 * 2;
    expect(run.services.trackFiles.maxFileCount).toBe(2);
    expect(run.services.trackFiles.maxFileBytes).toBeLessThan(hourBytes * 1.01);
  });

  it('holds at most an hour of cues', () => {
    const [track] = run.services.trackFiles.tracksByUri.values();
    expect(track.tones.length).toBeLessThanOrEqual(Math.ceil(3600 / intervalSec));
  });

  it('plays no finish tone at the end of a track', () => {
    const toneTypes = run.services.audio.getPlayedTones().map(({ type }) => type);
    expect(new Set(toneTypes)).toEqual(new Set(['tick', 'start', 'bleep']));
  });
});

describe('a counted session that spans two tracks', () => {
  const schedule = buildSchedule(getPaceStages(3.5, 1040), 5);

  it('ends on its last leg with the only finish tone', async () => {
    const run = new SimulatedRun({ schedule }).startRun();
    await run.advancePastFinish();

    const toneTypes = run.services.audio.getPlayedTones().map(({ type }) => type);
    expect(toneTypes).toHaveLength(5 + 1 + 1040);
    expect(toneTypes.indexOf('finish')).toBe(toneTypes.length - 1);
  });

  it('stays within 50 ms across the track change on any tolerated player', async () => {
    const property = asyncProperty(playerBehaviorArbitrary, async (behavior) => {
      const run = startRunWithPlayer(behavior, { schedule });
      await run.advancePastFinish();
      expect(run.getMaxErrorMs(run.services.audio.getPlayedTones())).toBeLessThanOrEqual(50);
    });
    await assert(property, { seed: 3, numRuns: 5 });
  });

  it('resumes on time after a call that covers the track change', async () => {
    const run = new SimulatedRun({ schedule }).startRun();
    await run.advanceToOffset(HOUR_MS - 20_000);
    run.services.audio.startCall(40_000);
    await run.advancePastFinish();

    const lastOffsetMs = run.getOffsetsMs(run.services.audio.getPlayedTones()).at(-1);
    expect(Math.abs(lastOffsetMs - getLegEndMs(schedule, 1040))).toBeLessThanOrEqual(50);
  });
});
