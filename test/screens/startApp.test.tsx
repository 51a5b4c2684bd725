import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeServices } from '../fakes/services';
import { pressButton, restartApp, signInAndSetUp } from './steps';

let services;

beforeEach(() => {
  services = createFakeServices();
});

test('a restart deletes the files that were shared', async () => {
  await signInAndSetUp(services);
  services.fileSharer.deleteTemporaryFiles.mockClear();

  await restartApp(services);

  expect(services.fileSharer.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

describe('with a storage failure', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });

  function openWithFailedRead() {
    jest
      .spyOn(services.keyValueStore, 'getMany')
      .mockRejectedValueOnce(new Error('EIO'));
    render(<App services={services} />);
  }

  test('the app starts although the shared files cannot be deleted', async () => {
    services.fileSharer.deleteTemporaryFiles.mockRejectedValue(
      new Error('EIO'),
    );
    render(<App services={services} />);

    expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
  });

  test('a failed start is explained', async () => {
    openWithFailedRead();

    expect(
      await screen.findByText(/couldn’t use this phone’s storage/),
    ).toBeOnTheScreen();
  });

  test('a failed start can be retried', async () => {
    openWithFailedRead();
    await pressButton('Try again');

    expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
  });
});
