import { getToneDurationMs } from './tones';
import { SimulatedRun } from '../../test/support/SimulatedRun';
import { buildSchedule, getPaceStages } from '../domain/schedule';

const SHORT_SCHEDULE = buildSchedule(getPaceStages(4, 2), 3);
const SHORT_CUE_TYPES = ['tick', 'tick', 'tick', 'start', 'bleep', 'finish'];

const getTypes = (events) => events.map(({ type }) => type);
const getTexts = (utterances) => utterances.map(({ text }) => text);

function countHeldResources({ audio, keepAwake, timer, trackFiles }) {
  return (
    audio.players.size +
    trackFiles.tracksByUri.size +
    Number(keepAwake.isHeld) +
    Number(timer.isPending)
  );
}

describe('resources', () => {
  it('holds the player, the file, keep-awake and the timer during a run', async () => {
    const run = new SimulatedRun().startRun();
    await run.advanceToOffset(1000);
    expect(countHeldResources(run.services)).toBe(4);
  });

  it('releases everything when stopped before the audio session is configured', async () => {
    const run = new SimulatedRun().startRun();
    run.controller.releaseResources();
    await run.services.clock.advanceTime(1000);
    expect(countHeldResources(run.services)).toBe(0);
  });

  it.each([-2000, 20_000])('releases everything when stopped at offsetMs %d', async (offsetMs) => {
    const run = new SimulatedRun().startRun();
    await run.advanceToOffset(offsetMs);
    run.controller.releaseResources();
    expect(countHeldResources(run.services)).toBe(0);
  });

  it('reports the finish while the finish tone still holds the player', async () => {
    const run = new SimulatedRun({ schedule: SHORT_SCHEDULE }).startRun();
    await run.advanceToOffset(8000 + getToneDurationMs('finish'));
    expect(run.finishCount).toBe(1);
    expect(run.services.audio.players.size).toBe(1);
  });

  it('releases everything after the finish tone', async () => {
    const run = new SimulatedRun({ schedule: SHORT_SCHEDULE }).startRun();
    await run.advancePastFinish();
    expect(countHeldResources(run.services)).toBe(0);
  });

  it('keeps a run that starts during the previous finish tone', async () => {
    const run = new SimulatedRun({ schedule: SHORT_SCHEDULE }).startRun();
    await run.advanceToOffset(8200);
    run.startRun();
    await run.services.clock.advanceTime(5000);
    expect(countHeldResources(run.services)).toBe(4);
  });

  it('releases a tone preview when it ends', async () => {
    const { controller, services } = new SimulatedRun();
    await controller.previewTone('levelUp');
    await services.clock.advanceTime(2000);
    expect(getTypes(services.audio.getPlayedTones())).toEqual(['levelUp']);
    expect(countHeldResources(services)).toBe(0);
  });
});

describe('failures', () => {
  it('runs on haptics when the track cannot be written', async () => {
    const run = new SimulatedRun({ schedule: SHORT_SCHEDULE });
    run.services.trackFiles.isDiskFull = true;
    await run.startRun().advancePastFinish();
    expect(getTypes(run.services.haptics.pulses)).toEqual(SHORT_CUE_TYPES);
  });

  it('keeps the sound when haptics throw', async () => {
    const run = new SimulatedRun({ schedule: SHORT_SCHEDULE });
    run.services.haptics.playPattern = () => {
      throw new Error('No vibrator');
    };
    await run.startRun().advancePastFinish();
    expect(getTypes(run.services.audio.getPlayedTones())).toEqual(SHORT_CUE_TYPES);
  });

  it('starts on the clock alone when playback never begins', async () => {
    const run = new SimulatedRun({ schedule: SHORT_SCHEDULE });
    run.services.audio.isInCall = true;
    await run.startRun().advancePastFinish();
    expect(getTypes(run.services.haptics.pulses)).toEqual(SHORT_CUE_TYPES);
  });

  it('vibrates despite hapticsOn false once the sound has failed', async () => {
    const run = new SimulatedRun({ schedule: SHORT_SCHEDULE, hapticsOn: false }).startRun();
    await run.advanceToOffset(1000);
    run.services.audio.failPlayback();
    await run.advancePastFinish();
    expect(getTypes(run.services.haptics.pulses)).toEqual(['bleep', 'finish']);
  });

  it('reports isAudioInterrupted only while a call lasts', async () => {
    const run = new SimulatedRun().startRun();
    await run.advanceToOffset(1000);
    run.services.audio.startCall(10_000);

    await run.advanceToOffset(4000);
    expect(run.lastUpdate.isAudioInterrupted).toBe(true);
    await run.advanceToOffset(13_000);
    expect(run.lastUpdate.isAudioInterrupted).toBe(false);
  });
});

describe('options', () => {
  it('plays a silent track with soundOn false, so a locked phone keeps running', async () => {
    const run = new SimulatedRun({ soundOn: false }).startRun();
    await run.advanceToOffset(20_000);

    const [player] = run.services.audio.players;
    expect(player.getState().isPaused).toBe(false);
    expect(run.services.audio.getPlayedTones()).toEqual([]);
  });

  it('replaces the haptic of the leg at targetLegCount', async () => {
    const run = new SimulatedRun({ targetLegCount: 2 }).startRun();
    await run.advanceToOffset(28_000);
    expect(getTypes(run.services.haptics.pulses).slice(-3)).toEqual(['bleep', 'target', 'bleep']);
  });
});

describe('speech', () => {
  it('announces a level when its tone has ended', async () => {
    const run = new SimulatedRun({ spokenLevels: true }).startRun();
    await run.advanceToOffset(70_000);
    const timeMs = run.monoStartMs + 63_000 + getToneDurationMs('levelUp');
    expect(run.services.speech.utterances).toEqual([{ text: 'Level 2', timeMs }]);
  });

  it('cuts an announcement off before the next bleep', async () => {
    const run = new SimulatedRun({ spokenLevels: true }).startRun();
    await run.advanceToOffset(71_400);
    expect(run.services.speech.stopTimesMs).toHaveLength(1);
  });

  it('announces a target and a level that coincide in one utterance', async () => {
    const run = new SimulatedRun({ spokenLevels: true, targetLegCount: 7 }).startRun();
    await run.advanceToOffset(70_000);
    expect(getTexts(run.services.speech.utterances)).toEqual(['Target reached. Level 2']);
  });

  it('drops an announcement that a stall has delayed', async () => {
    const run = new SimulatedRun({ spokenLevels: true }).startRun();
    await run.advanceToOffset(63_100);
    run.services.clock.blockJavaScript(8000);
    await run.advanceToOffset(80_000);
    expect(run.services.speech.utterances).toEqual([]);
  });

  it('is silent with soundOn false', async () => {
    const run = new SimulatedRun({ spokenLevels: true, soundOn: false }).startRun();
    await run.advanceToOffset(70_000);
    expect(run.services.speech.utterances).toEqual([]);
  });
});
