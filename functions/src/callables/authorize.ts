import type { DecodedIdToken } from 'firebase-admin/auth';
import { idSchema } from '../../../domain/ids';
import { Refusal } from '../../../domain/refusals';
import { BANK_ROLE } from '../bank/role';
import type { Callers, ServerContext } from '../context';
import { createSessionEndedRefusal, isSessionLive } from '../session/sessions';

async function authorizeCustomer(
  { firestore }: ServerContext,
  token: DecodedIdToken | undefined,
): Promise<Callers['customer']> {
  const sessionId = idSchema.safeParse(token?.sessionId).data;
  if (
    token &&
    sessionId &&
    (await isSessionLive(firestore, sessionId, token.uid))
  ) {
    return { userId: token.uid, sessionId };
  }
  throw createSessionEndedRefusal();
}

function authorizeBank(token: DecodedIdToken | undefined): Callers['bank'] {
  // A token from customer sign-in never acts as the bank, whatever its user's role.
  if (token?.role === BANK_ROLE && token.sessionId === undefined) {
    return { userId: token.uid };
  }
  throw new Refusal('forbidden', 'Only the bank can do this.');
}

/** Returns the caller's identity, or refuses a token of another kind. */
export async function authorizeCaller(
  context: ServerContext,
  requiredCaller: keyof Callers,
  token: DecodedIdToken | undefined,
): Promise<Callers[keyof Callers]> {
  switch (requiredCaller) {
    case 'anyone':
      return null;
    case 'customer':
      return authorizeCustomer(context, token);
    case 'bank':
      return authorizeBank(token);
  }
}
