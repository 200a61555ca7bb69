import { setImmediate as waitForImmediate } from 'node:timers/promises';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's own clean-up yields to the event loop before it unmounts, which lets the timers of
// lists and navigators update components after their test has ended.
afterEach(async () => {
  await cleanupAsync();
  // Storage writes and requests that the test started finish before its environment is torn down.
  await waitForImmediate();
});

// The first render of a test file also transforms the modules that it requires lazily.
configure({ asyncUtilTimeout: 15000 });

// @gorhom/bottom-sheet passes dependency arrays, about which Reanimated warns at every call site,
// and looks for a native scroll view, which Jest lacks.
const SHEET_WARNING_PATTERN = /Dependencies should only be used on the web|scrollable node handle/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!SHEET_WARNING_PATTERN.test(message)) {
    printWarning(message, ...details);
  }
};
