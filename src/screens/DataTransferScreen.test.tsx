import { screen } from '@testing-library/react-native';

import backupFixture from '../../test/fixtures/backup-v1.json';
import { getButton, openTab, pressButton, renderApp } from '../../test/support/renderApp';

async function openDataTransfer(results = backupFixture.results.slice(0, 1)) {
  const app = await renderApp({ results });
  await openTab('Settings');
  await pressButton('Export and restore');
  return app.services.fileSharing;
}

it.each([
  [/^Save a backup/, 'turnline-backup-2027-01-09.json'],
  [/^Share a spreadsheet/, 'turnline-results-2027-01-09.csv'],
])('shares one dated file for %s', async (buttonName, expectedName) => {
  const fileSharing = await openDataTransfer();
  await pressButton(buttonName);
  expect(fileSharing.sharedFiles).toMatchObject([{ name: expectedName }]);
});

it('disables export without results', async () => {
  await openDataTransfer([]);
  expect(getButton(/^Save a backup/)).toBeDisabled();
});

it('reports a failed export', async () => {
  const fileSharing = await openDataTransfer();
  fileSharing.shareFile = () => Promise.reject(new Error('Disk full'));
  await pressButton(/^Save a backup/);
  expect(screen.getByText(/couldn't be shared/)).toBeOnTheScreen();
});

it('reports the counts of a restore', async () => {
  const fileSharing = await openDataTransfer();
  fileSharing.setTextToPick(JSON.stringify(backupFixture));
  await pressButton(/^Restore from a backup/);
  expect(screen.getByText('2 results added, 1 already here.')).toBeOnTheScreen();
});

it('names the cause of a refused file', async () => {
  const fileSharing = await openDataTransfer();
  fileSharing.setTextToPick(JSON.stringify(backupFixture).slice(0, 300));
  await pressButton(/^Restore from a backup/);
  expect(screen.getByText(/incomplete or damaged/)).toBeOnTheScreen();
});
