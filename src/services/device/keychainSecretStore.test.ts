import { nativeKeychain } from './nativeModules.test.mocks';
import { keychainSecretStore as store } from './keychainSecretStore';

beforeEach(() => {
  const items = new Map();
  nativeKeychain.setGenericPasswordForOptions.mockImplementation(
    async ({ service }, username, password) => {
      items.set(service, { username, password });
      return { service };
    },
  );
  nativeKeychain.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => items.get(service) ?? false,
  );
  nativeKeychain.resetGenericPasswordForOptions.mockImplementation(
    async ({ service }) => items.delete(service),
  );
});

test('stores a separate value under each key, whatever its characters', async () => {
  const keys = [
    '',
    'a b',
    'a/b',
    'a_b',
    'é🔑',
    'firebase:authUser:k:[DEFAULT]',
  ];
  await Promise.all(keys.map(key => store.setItem(key, `value of ${key}`)));

  const values = await Promise.all(keys.map(key => store.getItem(key)));

  expect(values).toEqual(keys.map(key => `value of ${key}`));
});

test('returns null for a removed key', async () => {
  await store.setItem('token', 'value');
  await store.removeItem('token');

  expect(await store.getItem('token')).toBeNull();
});

test('writes device-only items that need no prompt', async () => {
  await store.setItem('token', 'value');

  const [options] = nativeKeychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options.accessControl).toBeUndefined();
});

test('rejects when the keychain refuses a write', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(store.setItem('token', 'value')).rejects.toThrow('"token"');
});

test('rejects on a read error instead of reporting a missing item', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(
    new Error('I/O error'),
  );

  await expect(store.getItem('token')).rejects.toThrow('I/O error');
});
