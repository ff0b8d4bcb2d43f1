// Replaces the native halves of libraries with the mocks that they ship.

import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// FlashList renders nothing until it can measure its viewport and items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 110 }),
}));

// expo-router's testing library installs Reanimated's mock, which lacks useReducedMotion.
jest.requireActual('expo-router/testing-library');
Object.assign(jest.requireMock('react-native-reanimated'), {
  useReducedMotion: jest.fn(() => false),
});

let consoleError: jest.SpyInstance;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});
afterEach(() => {
  const { calls } = consoleError.mock;
  const isExpected = consoleError.getMockName() === 'expectedErrors';
  consoleError.mockRestore();
  if (!isExpected) expect(calls).toEqual([]);
});
