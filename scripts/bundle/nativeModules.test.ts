import { assertAutolinking } from './nativeModules';

const config = {
  project: { android: {}, ios: {} },
  dependencies: {
    camera: { platforms: { android: {}, ios: {} } },
    keystore: { platforms: { android: {}, ios: null } },
  },
};

test('accepts a platform that links every library', () => {
  expect(() => assertAutolinking(config, 'android')).not.toThrow();
});

test('names a library that is not linked', () => {
  expect(() => assertAutolinking(config, 'ios')).toThrow(
    'Not linked on ios: keystore',
  );
});

test('rejects a platform with no project', () => {
  expect(() =>
    assertAutolinking({ ...config, project: { ios: {} } }, 'android'),
  ).toThrow('no android project');
});
