import { nativeEnrollmentKey } from '../nativeModules.test.mocks';
import { androidBiometrics } from './androidBiometrics';

const CANCEL_ERROR = new Error('[E_AUTH_CANCELED] Prompt canceled');
const mockNativeStore = {
  setItem: jest.fn(),
  getItem: jest.fn(),
  deleteItem: jest.fn(),
};

jest.mock('react-native-nitro-modules', () => ({
  getHybridObjectConstructor: () => jest.fn(() => mockNativeStore),
}));

beforeEach(() => {
  const { createKey, deleteKey, isKeyValid } = nativeEnrollmentKey;
  createKey.mockImplementation(() => isKeyValid.mockResolvedValue(true));
  deleteKey.mockImplementation(() => isKeyValid.mockResolvedValue(false));
  mockNativeStore.setItem.mockImplementation(async ({ accessControl }) => ({
    metadata: { accessControl },
  }));
  mockNativeStore.getItem.mockResolvedValue({ value: 'enabled' });
});

afterEach(() => jest.clearAllMocks());

describe('enable', () => {
  test('resolves to true under the current-set policy', async () => {
    expect(await androidBiometrics.enable()).toBe(true);
    expect(mockNativeStore.setItem).toHaveBeenCalledWith(
      expect.objectContaining({ accessControl: 'biometryCurrentSet' }),
    );
  });

  test('rolls back and resolves to false on cancel', async () => {
    mockNativeStore.setItem.mockRejectedValue(CANCEL_ERROR);

    expect(await androidBiometrics.enable()).toBe(false);
    expect(await androidBiometrics.verify()).toBe('invalidated');
  });

  test.each(['biometryAny', 'devicePasscode', 'none'])(
    'rolls back and rejects after a fallback to %s',
    async accessControl => {
      mockNativeStore.setItem.mockResolvedValue({
        metadata: { accessControl },
      });

      await expect(androidBiometrics.enable()).rejects.toThrow(accessControl);
      expect(await androidBiometrics.verify()).toBe('invalidated');
    },
  );

  test('rejects when the enrollment key cannot be created', async () => {
    nativeEnrollmentKey.createKey.mockRejectedValue(new Error('Not enrolled'));

    await expect(androidBiometrics.enable()).rejects.toThrow('Not enrolled');
  });
});

describe('verify', () => {
  beforeEach(() => androidBiometrics.enable());

  test('resolves to verified when the item is read', async () => {
    expect(await androidBiometrics.verify()).toBe('verified');
  });

  test('resolves to invalidated, with no prompt, after a new enrollment', async () => {
    nativeEnrollmentKey.isKeyValid.mockResolvedValue(false);

    expect(await androidBiometrics.verify()).toBe('invalidated');
    expect(mockNativeStore.getItem).not.toHaveBeenCalled();
  });

  test('resolves to invalidated when the item is missing', async () => {
    mockNativeStore.getItem.mockResolvedValue(null);

    expect(await androidBiometrics.verify()).toBe('invalidated');
  });

  test('resolves to invalidated after disable', async () => {
    await androidBiometrics.disable();

    expect(await androidBiometrics.verify()).toBe('invalidated');
  });

  test('resolves to cancelled on cancel', async () => {
    mockNativeStore.getItem.mockRejectedValue(CANCEL_ERROR);

    expect(await androidBiometrics.verify()).toBe('cancelled');
  });

  test('resolves to failed on any other error', async () => {
    mockNativeStore.getItem.mockRejectedValue(new Error('Too many attempts'));

    expect(await androidBiometrics.verify()).toBe('failed');
  });
});
