// Packages that publish only ES modules, which Jest must transform.
const ESM_PACKAGES = [
  '(jest-)?react-native[\\w-]*',
  '@react-native[\\w-]*',
  '@react-navigation',
  '@?firebase',
  '@noble',
  '@reduxjs',
  '@shopify',
  'csv-stringify',
  'exifreader',
  'd3-(path|shape)',
  'immer',
  'lucide-react-native',
  'p-limit',
  'p-timeout',
  'react-redux',
  'yocto-queue',
];
const transformIgnorePatterns = [
  `node_modules/(?!(${ESM_PACKAGES.join('|')})/)`,
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns,
};

module.exports = {
  // Allows for a cold Babel cache and for contended emulator transactions.
  testTimeout: 90_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      // Global lookups are slow in Jest's sandbox, and the photo tests do many.
      sandboxInjectedGlobals: ['Math'],
      roots: ['domain', 'functions/src', 'dev', 'scripts', 'bench'],
    },
    { ...nodeProject, displayName: 'rules', roots: ['test/rules'] },
    {
      ...nodeProject,
      displayName: 'functions',
      roots: ['test/functions'],
      setupFilesAfterEnv: ['./test/indexes/recordDatabases.ts'],
    },
    { ...nodeProject, displayName: 'indexes', roots: ['test/indexes'] },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['src', 'test/screens'],
      setupFiles: ['./test/screens/setup.ts'],
      fakeTimers: { enableGlobally: true },
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns,
    },
  ],
};
