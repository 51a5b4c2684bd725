import { listFileNames, mockFileSystem } from './fileSystem.test.mocks';
import { readFileSync } from 'node:fs';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { PdfView } from './PdfView';
import { systemFileSharer } from './systemFileSharer';

jest.mock('react-native-share', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: {}, unlink: jest.fn() },
}));

const PDF = Uint8Array.of(0x25, 0x50, 0x44, 0x46, 0xff);

const findNativeView = () =>
  waitFor(() => screen.UNSAFE_getByType('RNPDFPdfView'));

test('gives the native view a file with the bytes', async () => {
  render(<PdfView pdf={PDF} onError={jest.fn()} />);

  const { path } = (await findNativeView()).props;

  expect([...readFileSync(path)]).toEqual([...PDF]);
});

test('keeps certificate checks on', async () => {
  render(<PdfView pdf={PDF} onError={jest.fn()} />);

  expect((await findNativeView()).props.trustAllCerts).toBe(false);
});

test('reports a file that the native view cannot read', async () => {
  const onError = jest.fn();
  render(<PdfView pdf={PDF} onError={onError} />);

  fireEvent(await findNativeView(), 'change', {
    nativeEvent: { message: 'error|Load pdf failed' },
  });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports a failed write', async () => {
  const onError = jest.fn();
  mockFileSystem.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  render(<PdfView pdf={PDF} onError={onError} />);

  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
});

test('deletes the file on unmount', async () => {
  render(<PdfView pdf={PDF} onError={jest.fn()} />);
  await findNativeView();

  screen.unmount();

  await waitFor(() => expect(listFileNames()).toEqual([]));
});

test('deletes a file whose write finishes after unmount', async () => {
  const unlink = jest.spyOn(mockFileSystem, 'unlink');
  render(<PdfView pdf={PDF} onError={jest.fn()} />);

  screen.unmount();

  await waitFor(() => expect(unlink).toHaveBeenCalled());
  expect(listFileNames()).toEqual([]);
});

test('leaves no file after deleteTemporaryFiles', async () => {
  render(<PdfView pdf={PDF} onError={jest.fn()} />);
  await findNativeView();

  await systemFileSharer.deleteTemporaryFiles();

  expect(listFileNames()).toEqual([]);
});
