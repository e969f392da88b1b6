import { readFileSync } from 'node:fs';

import { test } from './fixtures';

for (const scenario of ['one-result', 'same-day', '2000-results']) {
  test(`History in scenario ${scenario}`, async ({ app, captureScreen }) => {
    await app.openScenario(scenario);
    await app.openTab('History');
    await captureScreen(`history-${scenario}`, 1500);
  });
}

test('History of a season', async ({ app, page, captureScreen }) => {
  await app.openScenario('season');
  await app.openTab('History');
  await captureScreen('history', 1500);
  await app.dragOverChart(0.6);
  await captureScreen('history-pressed');
  await page.mouse.up();
  await app.selectOption('Distance');
  await captureScreen('history-distance');
  await app.pressButton(/from watch$/);
  await captureScreen('detail');
  await app.pressButton('Delete result');
  await captureScreen('detail-delete');
});

test('History of the widest results', async ({ app, captureScreen }) => {
  await app.openScenario('ncf-extremes');
  await app.openTab('History');
  await app.selectOption('1 month');
  await captureScreen('history-short-range');
  await app.pressButton(/from watch$/);
  await captureScreen('detail-widest');
  await app.getButton('Delete result').scrollIntoViewIfNeeded();
  await captureScreen('detail-long-note');
});

test('Settings', async ({ app, captureScreen }) => {
  await app.openScenario('watch-sync');
  await app.openTab('Settings');
  await app.expectText(/^Last sync/);
  await captureScreen('settings');
  await app.pressButton(/^Target/);
  await captureScreen('target');
  await app.pressButton('Back');
  await app.getText('Version').scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
  await app.pressButton('Delete all data');
  await captureScreen('settings-delete-all');
});

test('export and restore', async ({ app, captureScreen }) => {
  await app.openScenario('watch-app-missing');
  await app.openTab('Settings');
  await app.getButton('Delete all data').scrollIntoViewIfNeeded();
  await captureScreen('settings-watch-app-missing');
  await app.pressButton('Export and restore');
  await captureScreen('transfer-empty');
  await app.restoreFile(Buffer.from('Date,Time'));
  await captureScreen('transfer-rejected');
  await app.pressButton('Done');
  await app.restoreFile(readFileSync('test/fixtures/backup-v1.json'));
  await captureScreen('transfer-restored');
  await app.pressButton('Done');
  await captureScreen('transfer');
});

test('the guide', async ({ app, captureScreen }) => {
  await app.openScenario('no-results');
  await app.pressButton('Guide');
  await captureScreen('guide');
  await app.getButton(/^Start, /).scrollIntoViewIfNeeded();
  await captureScreen('guide-sounds');
  await app.getText('THE LEVELS').scrollIntoViewIfNeeded();
  await captureScreen('guide-levels');
});

test('a first target', async ({ app, captureScreen }) => {
  await app.openScenario('one-result');
  await app.getButton(/^Set a target/).scrollIntoViewIfNeeded();
  await captureScreen('home-no-target');
  await app.pressButton(/^Set a target/);
  await captureScreen('target-new');
  await app.pressButton('Save');
  await app.openTab('Settings');
  await app.selectOption('NCF');
  await app.openTab('Home');
  await app.getButton(/^Target/).scrollIntoViewIfNeeded();
  await captureScreen('home-target-other-protocol');
});

test('a sound played at volume 0', async ({ app, captureScreen }) => {
  await app.openScenario('volume-muted');
  await app.pressButton('Guide');
  await app.pressButton(/^Bleep, /);
  await captureScreen('guide-volume-toast');
});
