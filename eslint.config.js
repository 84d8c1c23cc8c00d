const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each may import only those after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'reducers', 'services', 'core', 'constants'];

const DEVICE_LIBRARIES = [
  ...['expo', 'expo-*', 'uuid'],
  ...['ble-plx', 'tcp-socket', 'pdf', 'blob-util', 'signature-canvas', 'webview'].map((name) => `react-native-${name}`),
];

const zones = [
  ...LAYERS.slice(1).map((layer, at) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, at + 1).map((above) => `./src/${above}`),
    message: `Imports run one way: ${LAYERS.join(' > ')}.`,
  })),
  { target: ['./src', './App.tsx', './types.tsx'], from: ['./dev', './test'], message: 'The app ships without these.' },
  { target: './index.ts', from: './dev', except: ['./demo'], message: 'Only the demo ships.' },
  {
    target: ['./App.tsx', './src/!(services)/**', './src/services/*.ts', './src/services/!(native)/**'],
    from: './src/services/native',
    message: 'Only an entry point imports services/native.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', 'android', 'ios', 'test-results', '**/.expo']),
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { zones }], eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|wasm)$'] }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: DEVICE_LIBRARIES, message: 'Only services/native imports a device library.' }],
          paths: [{ name: 'react-native', importNames: ['Alert', 'AppState', 'Linking', 'PermissionsAndroid'] }],
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', '@expo/*', ...DEVICE_LIBRARIES] }],
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Core is handed a clock.' }],
      'no-restricted-syntax': ['error', "NewExpression[callee.name='Date'][arguments.length=0]"],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
