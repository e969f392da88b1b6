import { readFile } from 'node:fs/promises';

import { test } from './support/fixtures';

test('starts afresh after Delete all data', async ({ app }) => {
  await app.openScenario('season');
  await app.deleteAllData();
  await app.pressButton('Skip for now');

  await app.expectText('No results yet');
});

test('restores an exported backup after Delete all data', async ({ app, page }) => {
  await app.openScenario('season');
  await app.openTab('Settings');
  await app.pressButton('Export and restore');
  const download = page.waitForEvent('download');
  await app.pressButton(/^Save a backup/);
  const backup = await readFile(await (await download).path());
  await app.pressButton('Back');
  await app.deleteAllData();
  await app.pressButton('Skip for now');

  await app.openTab('Settings');
  await app.pressButton('Export and restore');
  await app.restoreFile(backup);

  await app.expectText('8 results added, 0 already here.');
});
