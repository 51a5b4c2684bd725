import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { MEDIA_STORE_TIMEOUT_MS } from '../../src/services/mediaStoreTimeout';
import { createFakeServices } from '../fakes/services';
import { advanceTimers, fillField, pressButton, signInAndSetUp } from './steps';

jest.mock('../../domain/checkPhoto/analyzePhoto', () => ({
  analyzeCheckPhoto: () => ({ reason: null }),
}));

let services;

beforeEach(async () => {
  services = createFakeServices();
  services.requestCameraAccess = async () => true;
  services.CheckCamera = jest.fn(() => null);
  services.backend.handlers.submitDeposit = jest.fn();
  services.backend.handlers.getDepositTerms = async () => ({
    dailyLimit: { limit: 1000_00, remaining: 1000_00 },
    receivedOn: '2027-01-08',
    remainingMs: 60 * MINUTE_MS,
  });
  await signInAndSetUp(services);
  await pressButton('Deposit');
  await fillField('Amount', '120');
  await pressButton('Photograph the front');
  await advanceTimers(0);
});

function getCameraProps() {
  return services.CheckCamera.mock.lastCall[0];
}

async function takePhoto() {
  const { ref, onReady } = getCameraProps();
  ref.current = { capturePhoto: async () => ({ jpeg: Uint8Array.of(1) }) };
  await act(async () => onReady({ hasTorch: false }));
  await pressButton('Take photo');
  await advanceTimers(SECOND_MS);
}

test('a camera that fails to start is reported', async () => {
  await act(async () => getCameraProps().onError());

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

describe.each([
  ['rejects', () => Promise.reject(new Error('ENOSPC'))],
  ['never settles', () => new Promise(() => {})],
])('when storing the second photo %s', (_outcome, failPut) => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    services.mediaStore.put = jest
      .fn(failPut)
      .mockImplementationOnce(services.mediaStore.put);
    await takePhoto();
    await pressButton('Photograph the back');
    await advanceTimers(0);
    await takePhoto();
    await advanceTimers(SECOND_MS);
    await pressButton('Submit deposit');
    await advanceTimers(MEDIA_STORE_TIMEOUT_MS);
  });

  test('the deposit is not sent, and can be submitted again', () => {
    expect(services.backend.handlers.submitDeposit).not.toHaveBeenCalled();
    expect(screen.getByText(/nothing was deposited/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Submit deposit' }),
    ).toBeEnabled();
  });

  test('the first photo is deleted', () => {
    expect(services.mediaStore.put).toHaveBeenCalledTimes(2);
    expect(services.mediaStore.values.size).toBe(0);
  });
});
