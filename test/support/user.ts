// User actions on the rendered app, addressed by role and accessible name.

import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushUpdates } from './device';
import { createNamePattern } from './namePattern';

type Name = string | RegExp;

export function getControl(controlType: string, name: Name) {
  const role = controlType === 'tab' && Platform.OS === 'ios' ? 'button' : controlType;
  // Matches the accessible name only. `getByRole` also matches any text inside the control.
  const labeledControls = screen
    .queryAllByLabelText(createNamePattern(name))
    .filter((element) => (element.props.role ?? element.props.accessibilityRole) === role);
  return labeledControls.length === 1 ? labeledControls[0]! : screen.getByRole(role, { name });
}

export async function pressControl(role: string, name: Name) {
  await userEvent.press(getControl(role, name));
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function toggleCheckbox(name: Name) {
  return pressControl('checkbox', name);
}

export function selectRadio(name: Name) {
  return pressControl('radio', name);
}

export function openTab(name: Name) {
  return pressControl('tab', name);
}

/** Both presses arrive before React renders the result of the first. */
export async function doubleTapButton(name: Name) {
  const button = getControl('button', name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

/** Replaces the whole text of each field, as a paste does. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
  await flushUpdates();
}

/** Appends `text` one keystroke at a time and leaves the field focused. */
export async function typeText(label: string, text: string) {
  await userEvent.type(screen.getByLabelText(label), text, { skipBlur: true });
}

async function pressNextKey(label: string) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await flushUpdates();
}

/** Fills the formula rows from the first, moving to each new row with the Next key. */
export async function enterFormula(gramsByName: Record<string, string>) {
  for (const [index, [name, grams]] of Object.entries(gramsByName).entries()) {
    if (index > 0) await pressNextKey(`Ingredient ${index} grams`);
    await fillFields({
      [`Ingredient ${index + 1} name`]: name,
      [`Ingredient ${index + 1} grams`]: grams,
    });
  }
}

export function enterRunSize(portionCount: string, portionGrams: string, capacityGrams: string) {
  return fillFields({
    Portions: portionCount,
    'Unbaked weight each': portionGrams,
    'Mix capacity': capacityGrams,
  });
}

export async function swipeToPage(pageIndex: number) {
  const pager = screen.getByTestId('pager');
  fireEvent(pager, 'pageScrollStateChanged', { nativeEvent: { pageScrollState: 'dragging' } });
  fireEvent(pager, 'pageSelected', { nativeEvent: { position: pageIndex } });
  await flushUpdates();
}
