import { test } from './fixtures';

test('first launch', async ({ app, page, captureScreen }) => {
  await page.goto('/');
  await app.expectText('Beat the bleep.');
  await captureScreen('onboarding');
  await app.getField('Age').fill('7');
  await app.selectOption('Female');
  await app.pressButton('Save');
  await captureScreen('onboarding-error');
  await app.pressButton('Skip for now');
  await captureScreen('home-empty');
  await app.openTab('History');
  await captureScreen('history-empty');
  await app.startTest();
  await captureScreen('run-first-shuttle');
  await app.holdStop();
  await captureScreen('result-too-early');
  await app.pressButton('Back to Home');
  await app.startTest();
  await app.skipTime(200_000);
  await app.holdStop();
  await captureScreen('result-profile-incomplete');
  await app.pressButton(/^Profile incomplete/);
  await captureScreen('profile');
});

test('a test with a target', async ({ app, page, captureScreen }) => {
  await app.openScenario('season');
  await app.expectText('47.6');
  await captureScreen('home');
  await app.pressButton('Start Bleep Test');
  await app.expectText('4');
  await captureScreen('countdown', 300);
  await app.expectText('1-1');
  await app.skipTime(387_000);
  await captureScreen('run', 2000);
  await app.getButton('Stop').hover();
  await page.mouse.down();
  await captureScreen('run-holding-stop', 150);
});

test('a personal best', async ({ app, captureScreen }) => {
  await app.openScenario('season');
  await app.startTest();
  await app.skipTime(566_000);
  await captureScreen('run-target-reached', 1500);
  await app.holdStop();
  await captureScreen('result');
  await app.pressButton('Stopped earlier?');
  await app.pressButton('Decrease level');
  await captureScreen('result-adjusted');
  await app.getField('Note').fill('A long note about a wet and windy test. '.repeat(5));
  await captureScreen('result-long-note');
  await app.pressButton('Discard');
  await captureScreen('result-discard');
});

test('a completed NCF test', async ({ app, captureScreen }) => {
  await app.openScenario('ncf-extremes');
  await app.expectText('NCF');
  await captureScreen('home-ncf');
  await app.pressButton('Start Bleep Test');
  await captureScreen('countdown-ncf');
  await app.expectText('1-1');
  await app.skipTime(1_309_600);
  await app.expectText('21-15');
  await captureScreen('run-widest', 400);
  await app.expectText('Test completed');
  await captureScreen('result-completed');
});

test('start warnings', async ({ app, page, captureScreen }) => {
  await app.openScenario('volume-muted');
  await app.pressButton('Start Bleep Test');
  await captureScreen('warning-volume');
  await app.pressButton('Cancel');
  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'Sound' }).click();
  await page.getByRole('switch', { name: 'Haptics' }).click();
  await captureScreen('settings-silent');
  await app.openTab('Home');
  await app.pressButton('Start Bleep Test');
  await captureScreen('warning-silent');
});

test('Free Pace', async ({ app, captureScreen }) => {
  await app.openScenario('no-results');
  await app.pressButton('Free Pace');
  await captureScreen('pace-setup');
  await app.getField('Leg distance').fill('401');
  await app.getField('Legs').fill('0');
  await app.pressButton('Start');
  await captureScreen('pace-setup-errors');
  await app.getField('Leg distance').fill('20');
  await app.getField('Legs').fill('30');
  await app.pressButton('Start');
  await captureScreen('pace-countdown');
  await app.expectText('of 30');
  await app.skipTime(85_000);
  await captureScreen('pace-run', 1500);
  await app.skipTime(100_000);
  await app.expectText('Session complete');
  await captureScreen('pace-summary');
});

test('a long Free Pace session', async ({ app, captureScreen }) => {
  await app.openScenario('no-results');
  await app.pressButton('Free Pace');
  await app.pressButton('Start');
  await app.expectText('0:01');
  await app.skipTime(2 * 3_600_000);
  await captureScreen('pace-run-unlimited', 3000);
  await app.holdStop();
  await captureScreen('pace-summary-stopped');
});

test('the widest Free Pace values', async ({ app, page, captureScreen }) => {
  await app.openScenario('no-results');
  await app.pressButton('Free Pace');
  await app.getField('Leg distance').fill('400');
  const slider = page.getByRole('slider');
  const width = await slider.evaluate((element) => element.clientWidth);
  await slider.click({ position: { x: width - 1, y: 24 } });
  await captureScreen('pace-setup-widest');
});
