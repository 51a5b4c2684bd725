import pLimit from 'p-limit';
import { z } from 'zod';
import { idSchema } from '../../../domain/ids';
import { epochMsSchema } from '../../../domain/time';
import { logFailure } from '../../utils/errors';
import type { SecretStore } from '../deviceServices';
import { passcodeHashSchema } from './passcodeHash';

const SECRET_NAME = 'deviceSecurity';

const deviceSecuritySchema = z.object({
  formatVersion: z.literal(1),
  userId: idSchema,
  /** Prefills Sign-in. Null after the customer signs out. */
  username: z.string().nullable(),
  sessionId: idSchema.nullable(),
  lastActiveAt: epochMsSchema,
  passcodeHash: passcodeHashSchema.nullable(),
  failedPasscodes: z.int(),
  biometricEnabled: z.boolean(),
  failedBiometrics: z.int(),
});

/** What this phone knows about the customer who signed in last. */
export type DeviceSecurity = z.infer<typeof deviceSecuritySchema>;

export const NO_PASSCODE = {
  passcodeHash: null,
  failedPasscodes: 0,
  biometricEnabled: false,
  failedBiometrics: 0,
} satisfies Partial<DeviceSecurity>;

export function createDeviceSecurityStore(secretStore: SecretStore) {
  // The keychain does not guarantee the order of concurrent writes.
  const runSerially = pLimit(1);
  return {
    /** Resolves to null if the record is missing or corrupt. */
    async read(): Promise<DeviceSecurity | null> {
      const json = await secretStore.getItem(SECRET_NAME);
      try {
        return json ? deviceSecuritySchema.parse(JSON.parse(json)) : null;
      } catch (error) {
        logFailure('parseDeviceSecurity', error);
        return null;
      }
    },
    write: (security: DeviceSecurity) =>
      runSerially(() =>
        secretStore.setItem(SECRET_NAME, JSON.stringify(security)),
      ),
    remove: () => runSerially(() => secretStore.removeItem(SECRET_NAME)),
  };
}
