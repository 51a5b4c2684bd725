import { nativeAsyncStorage } from './nativeModules.test.mocks';
import { asyncStorageStore } from './asyncStorageStore';

test('writes all entries in one native call', async () => {
  await asyncStorageStore.setMany({ first: '1', second: '2' });

  expect(nativeAsyncStorage.setValues.mock.calls).toEqual([
    [
      'tributary',
      [
        { key: 'first', value: '1' },
        { key: 'second', value: '2' },
      ],
    ],
  ]);
});

test('rejects when the write fails', async () => {
  nativeAsyncStorage.setValues.mockRejectedValue(new Error('disk full'));

  await expect(asyncStorageStore.setMany({ first: '1' })).rejects.toThrow(
    'disk full',
  );
});
