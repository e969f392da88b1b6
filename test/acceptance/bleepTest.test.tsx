import { screen } from '@testing-library/react-native';

import { getButton, pressButton, renderApp } from '../support/renderApp';
import { readStoredValue } from '../support/storeHelpers';

/** Computes the bleep offsets from the rules alone, without the app's schedule. */
function getExpectedOffsetsMs() {
  const offsetsMs = [0];
  for (let speedKmh = 8; speedKmh <= 18; speedKmh += 0.5) {
    for (let shuttle = 0; shuttle < Math.round((speedKmh * 60) / 72); shuttle += 1) {
      offsetsMs.push(offsetsMs.at(-1) + 72_000 / speedKmh);
    }
  }
  return offsetsMs;
}

describe('level speeds', () => {
  it('runs level 1 at 8.0 km/h for 7 shuttles', async () => {
    const app = await renderApp();
    await app.startRun();
    expect(screen.getByLabelText('8.0 km/h')).toBeOnTheScreen();

    await app.advanceTime(63_000);
    expect(screen.getByText('2-1')).toBeOnTheScreen();
    expect(screen.getByText('Completed 1-7')).toBeOnTheScreen();
  });

  it('runs level 21 at 18.0 km/h and ends after its 15 shuttles', async () => {
    const app = await renderApp();
    await app.startRun();
    await app.advanceTime(1_269_700);

    expect(screen.getByText('Test completed')).toBeOnTheScreen();
    expect(screen.getByText('21-15')).toBeOnTheScreen();
    expect(screen.getByLabelText('18.0 km/h')).toBeOnTheScreen();
  });
});

describe('countdown', () => {
  it('plays 5 ticks with haptics before the first shuttle', async () => {
    const app = await renderApp({ settings: { countdownSec: 5 } });
    await app.startRun();
    await app.advanceTime(100);

    const expectedTypes = ['tick', 'tick', 'tick', 'tick', 'tick', 'start'];
    expect(app.getToneTypes()).toEqual(expectedTypes);
    expect(app.getHapticTypes()).toEqual(expectedTypes);
    expect(screen.getByText('1-1')).toBeOnTheScreen();
  });
});

describe('drift', () => {
  it('keeps every bleep of 10 minutes within 50 ms of its schedule', async () => {
    const app = await renderApp();
    await app.startRun();
    const monoStartMs = app.services.clock.getMonotonicTimeMs();
    await app.advanceTime(600_000);

    const expectedOffsetsMs = getExpectedOffsetsMs().filter((offsetMs) => offsetMs <= 600_000);
    const errorsMs = app.services.audio
      .getPlayedTones()
      .filter(({ type }) => type !== 'tick')
      .map(({ timeMs }, index) => Math.abs(timeMs - monoStartMs - expectedOffsetsMs[index]));
    expect(errorsMs).toHaveLength(expectedOffsetsMs.length);
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(50);
  });
});

describe('locked screen', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp();
    await app.startRun();
    await app.lockPhone(120_000);
  });

  it('continues the bleeps and the level-up sound', () => {
    const levelBleeps = Array(6).fill('bleep');
    expect(app.getToneTypes().slice(6)).toEqual([...levelBleeps, 'levelUp', ...levelBleeps]);
  });

  it('shows the count of the elapsed time on unlock', () => {
    expect(screen.getByLabelText('2:00 elapsed')).toBeOnTheScreen();
    expect(screen.getByText('2-7')).toBeOnTheScreen();
  });
});

describe('adult VO₂max', () => {
  it('saves 47.6 for age 25 and a stop at level 9', async () => {
    const app = await renderApp({ ageYears: 25 });
    await app.runTest(513_000);
    await pressButton('Save');

    expect(Object.values(readStoredValue(app.services, 'results').resultsById)).toEqual([
      expect.objectContaining({ level: 9, speedKmh: 12, vo2max: 47.6, protocolId: 'linear' }),
    ]);
  });
});

describe('early stop', () => {
  it('disables Save for a stop before the first bleep', async () => {
    const app = await renderApp();
    await app.runTest(3000);
    expect(getButton('Save')).toBeDisabled();
  });
});
