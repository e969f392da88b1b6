import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openScenario('season');
  await app.openTab('History');
});

test('reads a point by pressing and dragging over the chart', async ({ app }) => {
  await app.dragOverChart(0.97);
  await app.expectText('47.6 ml/kg/min');
});

test('edits a note', async ({ app }) => {
  await app.pressButton(/Level 9, shuttle 4/);
  await app.getField('Note').fill('New shoes');
  await app.pressButton('Back');

  await app.expectText('1,400 m · New shoes');
});

test('deletes a result', async ({ app }) => {
  await app.pressButton(/Level 9, shuttle 4/);
  await app.pressButton('Delete result');
  await app.pressButton('Delete');

  await app.expectText('7 TESTS');
  await expect(app.getButton(/Level 9, shuttle 4/)).toBeHidden();
});
