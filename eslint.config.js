import reactNativeConfig from '@react-native/eslint-config/flat';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'Release code must not import dev/, test/ or bench/.',
};
const SERVER_IMPORTS = {
  regex: '^(@rangeline/server|(\\.\\./)+server/)',
  message: 'Share code with the server through core/.',
};
const APP_IMPORTS = {
  regex: '^(react($|-native)|(\\.\\./)+src/)',
  message: 'Share code with the app through core/.',
};
const NODE_IMPORTS = {
  regex: '^node:',
  message: 'This code runs on Hermes, which has no Node modules.',
};
const NATIVE_IMPORTS = {
  group: [
    '@notifee/react-native',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-file-access',
    'react-native-haptic-feedback',
    'react-native-health*',
    'react-native-keychain',
    'react-native-localize',
    'react-native-mmkv',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Only adapters in src/platform/ import this library.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default [
  { ignores: ['android/', 'ios/', 'build/', 'server/dist/', 'test-results/'] },
  ...reactNativeConfig,
  { rules: { curly: 'error' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(
    ['src/**'],
    [DEV_IMPORTS, SERVER_IMPORTS, NODE_IMPORTS, NATIVE_IMPORTS],
  ),
  restrictImports(
    ['src/platform/**', 'index.js'],
    [DEV_IMPORTS, SERVER_IMPORTS, NODE_IMPORTS],
  ),
  restrictImports(
    ['core/**'],
    [DEV_IMPORTS, SERVER_IMPORTS, APP_IMPORTS, NODE_IMPORTS],
  ),
  restrictImports(['server/**'], [DEV_IMPORTS, APP_IMPORTS]),
];
