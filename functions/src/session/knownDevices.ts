import { randomUUID } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { bankConfig } from '../../../domain/bankConfig';
import { getCollections } from '../collections';
import { createNotice } from '../notices/createNotice';
import { computeSha256 } from '../sha256';
import type { VerifiedCredential } from './credentials';

/** Valid only for its `credentialVersion`, so a new password invalidates it. */
export interface KnownDevice extends VerifiedCredential {
  id: string;
  createdAt: number;
}

export interface DeviceCredential extends VerifiedCredential {
  deviceSecret: string | undefined;
}

/** A fast hash is enough, because `deviceSecret` has 128 random bits. */
function getDeviceReference(
  firestore: Firestore,
  userId: string,
  deviceSecret: string,
) {
  const id = computeSha256(`${userId}/${deviceSecret}`);
  return getCollections(firestore).knownDevices.doc(id);
}

export async function isDeviceKnown(
  firestore: Firestore,
  { userId, credentialVersion, deviceSecret }: DeviceCredential,
): Promise<boolean> {
  if (!deviceSecret) {
    return false;
  }
  const reference = getDeviceReference(firestore, userId, deviceSecret);
  const device = (await reference.get()).data();
  return device?.credentialVersion === credentialVersion;
}

/** Only writes. Stores the device and notifies the customer of the sign-in. */
export function registerNewDevice(
  firestore: Firestore,
  transaction: Transaction,
  { userId, credentialVersion, deviceSecret }: DeviceCredential,
  now: number,
): void {
  if (deviceSecret) {
    const reference = getDeviceReference(firestore, userId, deviceSecret);
    transaction.set(reference, {
      id: reference.id,
      userId,
      credentialVersion,
      createdAt: now,
    });
  }
  createNotice(firestore, transaction, {
    id: `sign-in-${randomUUID()}`,
    userId,
    title: 'Sign-in on a new device',
    body: `Your username and password were used to sign in on a new device. If this wasn’t you, call ${bankConfig.supportPhone} right away.`,
    target: null,
    createdAt: now,
  });
}
