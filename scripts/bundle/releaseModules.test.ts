import { assertReleaseModules } from './releaseModules';

const projectRoot = '/home/dev/test/app';

function checkModules(...modulePaths) {
  assertReleaseModules({ projectRoot, entryFile: 'index.js', modulePaths });
}

test.each([
  `${projectRoot}/App.tsx`,
  'src/services/device/systemClock.ts',
  'node_modules/library/dev/index.js',
  'developer.ts',
])('accepts %s', modulePath => {
  expect(() => checkModules('index.js', modulePath)).not.toThrow();
});

test.each([
  ['dev/ports.ts', 'dev/ports.ts'],
  [`${projectRoot}/test/fakes/provider.ts`, 'test/fakes/provider.ts'],
  ['src/../dev/logins.json', 'dev/logins.json'],
])('rejects %s and names it', (modulePath, expected) => {
  expect(() => checkModules('index.js', modulePath)).toThrow(expected);
});

test('rejects a module list that lacks the entry file', () => {
  expect(() => checkModules('/elsewhere/index.js')).toThrow(
    'does not include entryFile index.js',
  );
});
