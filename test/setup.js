import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a test file also transforms the modules that it requires lazily.
configure({ asyncUtilTimeout: 15000 });

// @gorhom/bottom-sheet passes dependency arrays, about which Reanimated warns at every call site.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('Dependencies should only be used on the web')) {
    printWarning(message, ...details);
  }
};
