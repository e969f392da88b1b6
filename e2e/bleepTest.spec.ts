import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('keeps a two-shuttle test from first launch across a reload', async ({ app, page }) => {
  await page.goto('/');
  await app.getField('Age').fill('25');
  await app.pressButton('Save');
  await app.startTest();
  await app.expectText('Completed 1-2');
  await app.holdStop();
  await app.pressButton('Save');
  await app.expectText('Run two tests to see a trend');

  await page.reload();
  await app.openTab('History');

  await expect(app.getButton(/Level 1, shuttle 2, VO₂max 23\.6/)).toBeVisible();
});

test('plays the rendered track through expo-audio', async ({ app }) => {
  await app.openScenario('no-results');
  await app.startTest();
  await app.expectText('Completed 1-1');

  // The banner appears when the player's position is more than 1.5 s behind the clock.
  expect(await app.getText("Sound isn't playing").count()).toBe(0);
});

test('keeps running when the hold on Stop is released early', async ({ app }) => {
  await app.openScenario('no-results');
  await app.startTest();
  await app.getButton('Stop').click({ delay: 200 });

  await app.expectText('Completed 1-1');
});

test('recovers the score after a reload during the run', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('Skip for now');
  await app.startTest();
  await app.expectText('Completed 1-1');

  await page.reload();

  await app.expectText('Result recovered');
  await app.expectText('Level 1, shuttle 1');
});
