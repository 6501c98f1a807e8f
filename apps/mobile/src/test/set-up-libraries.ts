/** Replaces the native parts of third-party libraries, as each library's documentation advises. */
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics');
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library installs this mock, which lacks APIs that the gesture handler calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Screens have a regular and a compact layout, so each platform's run covers one of them.
const WINDOW =
  Platform.OS === 'ios'
    ? { width: 390, height: 844, scale: 3, fontScale: 1 }
    : { width: 320, height: 693, scale: 2, fontScale: 2 };
const resetDimensions = () => Dimensions.set({ window: WINDOW, screen: WINDOW });
resetDimensions();
beforeEach(resetDimensions);

configure({ asyncUtilTimeout: 15_000 });

// Responses and socket messages from the real server arrive outside `act`, as they do on a phone.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Screens read time only from the `Clock`. While `performance.now` advances, React's development
// build captures a stack trace for each element, which takes a fifth of a test's processor time.
performance.now = () => 0;

// Jest raises the limit to 100 frames, and every worklet captures a stack trace when it is created.
Error.stackTraceLimit = 10;
