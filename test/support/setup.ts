import { setUpTests } from 'react-native-reanimated';

// Each library below needs a native view or measurement that Node does not have.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

setUpTests();
jest.useFakeTimers();

// react-native-toast-notifications triggers this deprecation once in every test file.
const { warn } = console;
jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (!String(message).startsWith('SafeAreaView has been deprecated')) warn(message, ...details);
});
