import { listFileNames, mockFileSystem } from './fileSystem.test.mocks';
import { nativeShare } from './nativeModules.test.mocks';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { systemFileSharer } from './systemFileSharer';

const FILE = {
  name: 'Checking #2 100%.csv',
  mimeType: 'text/csv',
  bytes: Uint8Array.of(0xef, 0xbb, 0xbf, 0x41),
};

beforeEach(() => {
  nativeShare.open.mockResolvedValue({ success: true });
});

test('shares a URL that resolves to the bytes', async () => {
  await systemFileSharer.shareFile(FILE);

  const [{ urls }] = nativeShare.open.mock.lastCall;
  expect([...readFileSync(fileURLToPath(urls[0]))]).toEqual([...FILE.bytes]);
});

test('resolves when the share sheet is cancelled', async () => {
  nativeShare.open.mockResolvedValue({ success: false });

  await expect(systemFileSharer.shareFile(FILE)).resolves.toBeUndefined();
});

test('rejects when the share sheet fails', async () => {
  nativeShare.open.mockRejectedValue(new Error('No activity'));

  await expect(systemFileSharer.shareFile(FILE)).rejects.toThrow('No activity');
});

test('opens no share sheet when the write fails', async () => {
  mockFileSystem.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(systemFileSharer.shareFile(FILE)).rejects.toThrow('ENOSPC');
  expect(nativeShare.open).not.toHaveBeenCalled();
});

test('deletes the shared files', async () => {
  await systemFileSharer.shareFile(FILE);

  await systemFileSharer.deleteTemporaryFiles();

  expect(listFileNames()).toEqual([]);
});

test('accepts deleting before anything was shared', async () => {
  await expect(
    systemFileSharer.deleteTemporaryFiles(),
  ).resolves.toBeUndefined();
});
