import { getCollections } from '../collections';
import type { ServerContext } from '../context';

/** The value of the `role` claim that the bank's operations require. */
export const BANK_ROLE = 'bank';

/** Grants the role to an existing Firebase Auth user who is not a customer. */
export async function grantBankRole(
  { auth, firestore }: Pick<ServerContext, 'auth' | 'firestore'>,
  userId: string,
): Promise<void> {
  const { customClaims } = await auth.getUser(userId);
  const customer = await getCollections(firestore).users.doc(userId).get();
  if (customer.exists) {
    throw new Error(
      `userId "${userId}" is a customer and cannot hold the bank role`,
    );
  }
  await auth.setCustomUserClaims(userId, { ...customClaims, role: BANK_ROLE });
}
