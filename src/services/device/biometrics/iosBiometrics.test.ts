import { nativeKeychain } from '../nativeModules.test.mocks';
import { iosBiometrics } from './iosBiometrics';

const {
  getGenericPasswordForOptions: readItem,
  setGenericPasswordForOptions: writeItem,
  resetGenericPasswordForOptions: deleteItem,
} = nativeKeychain;

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

describe('enable', () => {
  test('binds the item to the enrolled set and to this device', async () => {
    readItem.mockResolvedValue({ username: 'unlock' });

    expect(await iosBiometrics.enable()).toBe(true);
    expect(writeItem.mock.lastCall[0]).toMatchObject({
      accessControl: 'BiometryCurrentSet',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    });
  });

  test('rolls back and resolves to false on cancel', async () => {
    readItem.mockRejectedValue(createNativeError('E_AUTH_CANCELED'));

    expect(await iosBiometrics.enable()).toBe(false);
    expect(deleteItem).toHaveBeenCalled();
  });

  test('rolls back and rejects when authentication is denied', async () => {
    readItem.mockRejectedValue(createNativeError('E_AUTH_ERROR'));

    await expect(iosBiometrics.enable()).rejects.toThrow('"failed"');
    expect(deleteItem).toHaveBeenCalled();
  });

  test('rejects when the phone has no passcode', async () => {
    writeItem.mockRejectedValue(createNativeError('E_PASSCODE_NOT_SET'));

    await expect(iosBiometrics.enable()).rejects.toThrow('E_PASSCODE_NOT_SET');
  });
});

describe('verify', () => {
  test('resolves to verified when the item is read', async () => {
    readItem.mockResolvedValue({ username: 'unlock' });

    expect(await iosBiometrics.verify()).toBe('verified');
  });

  test('resolves to invalidated when the item is missing', async () => {
    readItem.mockResolvedValue(false);

    expect(await iosBiometrics.verify()).toBe('invalidated');
  });

  test.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_INTERACTION_NOT_ALLOWED', 'cancelled'],
    ['E_BIOMETRIC_LOCKOUT', 'lockedOut'],
    ['E_BIOMETRIC_NOT_ENROLLED', 'invalidated'],
    ['E_PASSCODE_NOT_SET', 'invalidated'],
    ['E_AUTH_ERROR', 'failed'],
    [undefined, 'failed'],
  ])('maps error code %s to %s', async (code, expected) => {
    readItem.mockRejectedValue(createNativeError(code));

    expect(await iosBiometrics.verify()).toBe(expected);
  });
});

test('disable deletes the item', async () => {
  await iosBiometrics.disable();

  expect(deleteItem).toHaveBeenCalledWith({ service: 'tributary.biometrics' });
});
