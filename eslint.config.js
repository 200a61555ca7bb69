const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**'];

const NATIVE_ONLY_PACKAGES = {
  group: [
    '@kingstinct/*',
    '@mhpdev/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    '@sayem314/*',
    'react-native-background-fetch',
    'react-native-config',
    'react-native-geolocation-service',
    'react-native-haptic-feedback',
    'react-native-health-connect',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
    'react-native-youtube-iframe',
  ],
  message: 'Import native-only packages in src/services/native only.',
};
const DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|test)/',
  message: 'src/ must not import dev/ or test/.',
};
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  message: 'Import lucide-react-native/icons/<name>; the index adds 2.3 MB of bytecode.',
};
const OTHER_SCREEN = {
  regex: '^\\.\\./[A-Z]\\w*/',
  message: 'A screen must not import another screen; move the shared part to src/components.',
};

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: `This layer must not import ${layers.join(', ')}.`,
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ICON_INDEX, ...patterns] }],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'build/', 'coverage/', '**/*.d.ts'] },
  ...reactNativeConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.config.js', '**/*.mjs', 'scripts/**', 'e2e/**'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
  },
  {
    files: ['dev/preview/**', 'dev/gallery/**', 'dev/tools/**', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.browser },
  },
  restrictImports(['src/**'], NATIVE_ONLY_PACKAGES),
  restrictImports(['src/screens/**'], NATIVE_ONLY_PACKAGES, OTHER_SCREEN),
  restrictImports(['src/components/**'], NATIVE_ONLY_PACKAGES, forbidLayers('screens')),
  restrictImports(
    ['src/data/**', 'src/recording/**'],
    NATIVE_ONLY_PACKAGES,
    forbidLayers('screens', 'components', 'navigation'),
  ),
  restrictImports(
    ['src/format/**', 'src/theme/**', 'src/services/**'],
    NATIVE_ONLY_PACKAGES,
    forbidLayers('screens', 'components', 'navigation', 'data', 'recording'),
  ),
  restrictImports(
    ['src/services/native/**'],
    forbidLayers('screens', 'components', 'navigation', 'data', 'recording'),
  ),
  {
    files: ['src/**/*.js'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['title', 'subtitle', 'label', 'message', 'placeholder', 'aria-label'],
          },
          callees: { include: ['^$'] },
        },
      ],
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window', 'Intl'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour token from src/theme.',
        },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|toLocale\\w*String|groupBy)$/]',
          message: 'Hermes lacks this method or implements it differently on each platform.',
        },
      ],
    },
  },
];
