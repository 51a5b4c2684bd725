import { nativeKeychain } from '../nativeModules.test.mocks';
import { getEnrolledType } from './enrolledType';

test.each([
  ['FaceID', 'faceId'],
  ['TouchID', 'touchId'],
  ['Fingerprint', 'fingerprint'],
  ['Face', 'face'],
  ['Iris', 'iris'],
  [null, null],
])('reports native type %s as %s', async (nativeType, expected) => {
  nativeKeychain.getSupportedBiometryType.mockResolvedValue(nativeType);

  expect(await getEnrolledType()).toBe(expected);
});
