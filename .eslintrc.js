const SHIPPED = ['./App.tsx', './index.js', './src', './domain', './functions'];
const TESTS = ['**/*.test.*', 'test/**'];
const VIEW_LAYER = ['./src/screens', './src/components', './src/navigation'];

// Each zone reads: files in `target` must not import files in `from`.
const IMPORT_ZONES = [
  { target: SHIPPED, from: ['./dev', './test', './bench', './scripts'] },
  { target: './domain', from: ['./src', './functions'] },
  { target: './functions', from: './src' },
  { target: './src', from: './functions' },
  {
    target: ['./src/services', './src/utils', './src/constants'],
    from: ['./src/store', './src/hooks', ...VIEW_LAYER],
  },
  { target: './src/store', from: ['./src/hooks', ...VIEW_LAYER] },
  { target: './src/hooks', from: VIEW_LAYER },
  { target: './src/components', from: ['./src/screens', './src/navigation'] },
  {
    target: ['./App.tsx', './src/store', './src/hooks', ...VIEW_LAYER],
    from: ['./src/services/device', './src/services/firebase'],
    message: 'Only an entry point imports service implementations.',
  },
];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro does not tree-shake this barrel.',
}));
const FIREBASE_IMPORTS = {
  group: ['firebase', 'firebase/*', 'firebase-admin', 'firebase-functions'],
  message: 'In the app, only src/services/firebase imports Firebase.',
};
const NATIVE_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-blob-util',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-modal-datetime-picker',
    'react-native-nitro-*',
    'react-native-pdf',
    'react-native-sensitive-info',
    'react-native-share',
    'react-native-vision-camera',
    'react-native-webview',
  ],
  message: 'Only src/services/device imports phone-only libraries.',
};
const HERMES_INCOMPATIBLE_IMPORTS = {
  group: ['@date-fns/tz', 'node:*'],
  message: 'This module does not run on Hermes.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: BARREL_IMPORTS,
        patterns: [HERMES_INCOMPATIBLE_IMPORTS, ...patterns],
      },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', '@typescript-eslint'],
  ignorePatterns: ['build/', 'functions/lib/', 'playwright-report/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.js', '*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: {
        'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**', 'domain/**'],
      excludedFiles: TESTS,
      rules: {
        ...restrictImports(FIREBASE_IMPORTS, NATIVE_IMPORTS),
        // Chromium and Jest define these globals, so no test would fail.
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'crypto', 'structuredClone', 'TextDecoder'].map(
            name => ({ name, message: 'Hermes does not define this global.' }),
          ),
        ],
      },
    },
    {
      files: ['src/services/firebase/**'],
      excludedFiles: TESTS,
      rules: restrictImports(NATIVE_IMPORTS),
    },
    {
      files: ['src/services/device/**'],
      excludedFiles: TESTS,
      rules: restrictImports(),
    },
  ],
};
