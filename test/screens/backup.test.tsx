import { screen } from '@testing-library/react-native';

import { createRuns } from '../support/builders';
import { chooseBackupFile, launchEmptyApp, launchOnMixSheet } from '../support/launchers';
import { openTab, pressButton } from '../support/user';

async function exportBackup() {
  await openTab('Settings');
  await pressButton('Export backup');
}

test('an exported file restores a run on another phone', async () => {
  const { services } = await launchOnMixSheet({ addedCount: 6, mixIndex: 1 });
  await exportBackup();
  screen.unmount();

  await chooseBackupFile(await launchEmptyApp(), services.shareJsonFile.mock.calls[0]![1]);
  await pressButton('Restore');
  await openTab('Tools');
  await pressButton('Resume Dinner rolls · Mix 2 of 4');
  expect(screen.getByText('6/16 added')).toBeVisible();
});

test('a busy indicator shows during an export', async () => {
  const { services } = await launchEmptyApp();
  services.shareJsonFile.mockReturnValue(new Promise(() => undefined));
  await exportBackup();
  expect(screen.getByText('Preparing your backup')).toBeVisible();
});

test('a failed export is reported', async () => {
  const { services } = await launchEmptyApp();
  services.shareJsonFile.mockRejectedValue(new Error('ENOSPC'));
  await exportBackup();
  expect(screen.getByText("Couldn't export")).toBeVisible();
});

test('the summary shows what the file holds before anything changes', async () => {
  const device = await launchEmptyApp();
  await chooseBackupFile(device);
  expect(screen.getByText('6 in the backup')).toBeVisible();
  expect(device.store.recipes.countRecipes()).toBe(0);
});

test('a second restore says that everything is already here', async () => {
  await chooseBackupFile(await launchEmptyApp());
  await pressButton('Restore');
  await pressButton('Restore backup');
  expect(screen.getByText('Nothing to add')).toBeVisible();
  expect(screen.getByText('6 in the backup, 6 already here')).toBeVisible();
});

test('when the runs would pass 50, the rest can be restored without them', async () => {
  const device = await launchEmptyApp();
  createRuns(device.store, 48);
  await chooseBackupFile(device);
  await pressButton('Restore without runs');
  expect([device.store.recipes.countRecipes(), device.store.runs.countRuns()]).toEqual([6, 48]);
});

test('an invalid file gets a message that names the cause', async () => {
  await chooseBackupFile(await launchEmptyApp(), '{"format":"evenbatch-backup","vers');
  expect(screen.getByText(/cut short or damaged/)).toBeVisible();
});

test('a file over 50 MB is refused without being read', async () => {
  const { services } = await launchEmptyApp();
  const readText = jest.fn();
  services.pickFile.mockResolvedValue({ byteCount: 50_000_001, readText });
  await openTab('Settings');
  await pressButton('Restore backup');
  expect(screen.getByText(/over the 50 MB limit/)).toBeVisible();
  expect(readText).not.toHaveBeenCalled();
});

test('cancelling the file picker shows no message', async () => {
  await launchEmptyApp();
  await openTab('Settings');
  await pressButton('Restore backup');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
