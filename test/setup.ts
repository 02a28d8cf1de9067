import { configure } from '@testing-library/react-native';

// Jest has no native modules, so each UI library runs on the mock that it publishes.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders rows only after it has measured them.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

configure({ asyncUtilTimeout: 15_000 });

const EXPECTED_ERRORS = [
  // Queries resolve between a test's steps. Tests await visible results, not act() scopes.
  'not wrapped in act',
  // Jest loads the CommonJS build of Swipeable, in which Babel cannot mark every worklet.
  'Some of the callbacks in the gesture are worklets',
];
const logError = console.error;
console.error = (...parts) => {
  if (!EXPECTED_ERRORS.some((text) => String(parts[0]).includes(text))) logError(...parts);
};
