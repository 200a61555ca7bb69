import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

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
