import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a test file also transforms the modules that it requires lazily.
configure({ asyncUtilTimeout: 15000 });
