import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('runs a counted session at the interval set with the slider', async ({ app, page }) => {
  await app.openScenario('no-results');
  await app.pressButton('Free Pace');
  await page.getByRole('slider').click({ position: { x: 1, y: 24 } });
  await app.expectText('20.6');
  await app.getField('Legs').fill('2');
  await app.pressButton('Start');

  await app.expectText('Session complete');
  await expect(page.getByLabel('0:07 duration')).toBeVisible();
});
