import {
  listFileNames,
  mockFileSystem,
} from '../../src/services/device/fileSystem.test.mocks';
import { writeFile } from 'node:fs/promises';
import { mediaStoreContract } from '../../test/contracts/mediaStore';
import { fileMediaStore } from './fileMediaStore';

async function openStore() {
  jest.resetModules();
  return require('./fileMediaStore').fileMediaStore;
}

test.each(Object.entries(mediaStoreContract))('%s', (_name, runTest) =>
  runTest(openStore),
);

test('leaves no partial file when a write fails', async () => {
  mockFileSystem.writeFile.mockImplementationOnce(async path => {
    await writeFile(path, 'partial');
    throw new Error('ENOSPC');
  });

  await expect(fileMediaStore.put(Uint8Array.of(1), 'receipt')).rejects.toThrow(
    'ENOSPC',
  );
  expect(listFileNames()).toEqual([]);
});

describe('a key that points outside the media directory', () => {
  beforeEach(async () => {
    await fileMediaStore.put(Uint8Array.of(1), 'receipt');
    await writeFile(`${mockFileSystem.DocumentDirectoryPath}/private`, 'text');
  });

  test('reads nothing', async () => {
    expect(await fileMediaStore.get('../private')).toBeNull();
  });

  test('deletes nothing', async () => {
    await fileMediaStore.delete('../private');

    expect(listFileNames()).toContain('private');
  });
});
