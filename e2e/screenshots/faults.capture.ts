import { test } from './fixtures';

const LAUNCH_SCENARIOS = [
  'killed-during-run',
  'killed-before-save',
  'read-failure',
  'corrupt-result',
  'slow-read',
];

for (const scenario of LAUNCH_SCENARIOS) {
  test(`launch in scenario ${scenario}`, async ({ app, captureScreen }) => {
    await app.openScenario(scenario);
    await captureScreen(`fault-${scenario}`, 3000);
  });
}

test('a newer storage format', async ({ app, captureScreen }) => {
  await app.openScenario('newer-format');
  await app.openTab('History');
  await captureScreen('fault-newer-format');
});

test('an audio failure', async ({ app, captureScreen }) => {
  await app.openScenario('audio-failure');
  await app.pressButton('Start Bleep Test');
  await captureScreen('fault-audio-countdown');
  await app.expectText('0:02');
  await captureScreen('fault-audio-run');
});

test('a failed write', async ({ app, captureScreen }) => {
  await app.openScenario('write-failure');
  await app.startTest();
  await app.skipTime(400_000);
  await app.holdStop();
  await app.pressButton('Save');
  await captureScreen('fault-write-toast', 1500);
  await app.getText(/^Your result couldn't be saved\./).waitFor({ state: 'hidden' });
  await captureScreen('fault-write-banner');
});

test('a render error', async ({ app, captureScreen }) => {
  await app.openScenario('render-error');
  await app.openTab('Settings');
  await captureScreen('fault-render-error');
});

test('a render error during a run', async ({ app, page, captureScreen }) => {
  await app.openScenario('no-results');
  await app.startTest();
  // Run formats the elapsed time with padStart on every render.
  await page.evaluate('delete String.prototype.padStart');
  await captureScreen('fault-render-error-run', 1500);
});

test('a result that exists only in memory', async ({ app, captureScreen }) => {
  await app.openScenario('storage-failure');
  await app.startTest();
  await app.skipTime(400_000);
  await app.holdStop();
  await app.pressButton('Save');
  await captureScreen('fault-only-in-memory');
});
