import { screen } from '@testing-library/react-native';

import { COST_DETAILS } from '../support/builders';
import { createDevice } from '../support/device';
import { launchEmptyApp, launchOnHistory } from '../support/launchers';
import { openTab, pressButton } from '../support/user';

test('the empty state leads to Tools', async () => {
  const device = await launchEmptyApp();
  await openTab('History');
  await pressButton('Open Tools');
  expect(device.getPathname()).toBe('/tools');
});

test('entries are grouped by local day', async () => {
  const device = createDevice();
  for (const localTime of [
    '2027-01-06T09:00',
    '2027-01-07T00:05',
    '2027-01-07T23:55',
    '2027-01-08T00:05',
  ]) {
    jest.useFakeTimers({ now: new Date(localTime) });
    device.store.history.createCostEntry('deleted', COST_DETAILS);
  }
  await device.launchApp();
  await openTab('History');
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['History', 'Today', 'Yesterday', 'Wednesday, Jan 6']);
});

test.each([
  ['a scale entry links to the result', 'Dinner rolls × 2'],
  ['a cost entry links to the source', 'Dinner rolls'],
])('%s', async (_, recipeName) => {
  await launchOnHistory();
  await pressButton(recipeName);
  expect(screen.getByRole('heading', { name: recipeName })).toBeVisible();
});

test('Back from a linked recipe returns to History', async () => {
  const device = await launchOnHistory();
  await pressButton('Dinner rolls');
  await pressButton('Back');
  expect(device.getPathname()).toBe('/history');
});

test('an entry whose recipe is gone keeps its figures and says so', async () => {
  const device = createDevice();
  device.store.history.createCostEntry('deleted', COST_DETAILS);
  await device.launchApp();
  await openTab('History');
  expect(screen.getByText('Cost 1.54 for 21 portions Recipe deleted')).toBeVisible();
});

test('deleting an entry keeps its recipe', async () => {
  const { store } = await launchOnHistory();
  await pressButton('Delete entry Dinner rolls × 2');
  expect([store.history.countEntries(), store.recipes.countRecipes()]).toEqual([1, 2]);
});

test('Undo restores a deleted entry', async () => {
  await launchOnHistory();
  await pressButton('Delete entry Dinner rolls × 2');
  await pressButton('Undo');
  expect(screen.getByText('Scaled 1,680 g to 3,360 g')).toBeVisible();
});
