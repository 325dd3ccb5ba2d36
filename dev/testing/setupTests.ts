import { Platform } from 'react-native';

// Babel inlines this variable, except in Expo Router, which Jest does not transform.
process.env.EXPO_OS = Platform.OS;

// React captures a stack for each element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;
// React reads this clock for each component, and the preset's mock function records every call.
// While it stands still, React also stops capturing stacks after 10,000 elements.
performance.now = () => 0;

// The preset has no idle callbacks. Here the app is idle only when a test says so.
Object.assign(globalThis, require('./idleCallbacks').idleGlobals);

jest.mock('react-native-reanimated', () => require('./reanimatedMock'));
// Expo Router's testing library replaces the module above with this one.
jest.mock('react-native-reanimated/mock', () => require('./reanimatedMock'));
jest.mock('expo-video', () => require('./expoVideoMock'));
jest.mock('@lodev09/react-native-true-sheet', () =>
  require('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
