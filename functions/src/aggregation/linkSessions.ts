import {
  LINK_REDIRECT_URL,
  type LinkTarget,
} from '../../../domain/callables/linking';
import type { CallableHandler, ServerContext } from '../context';
import { readOwnedState } from './linkStore';
import {
  callProvider,
  requireProvider,
  rethrowAsRefusal,
} from './providerClient';
import { getLinkSessions, type LinkSession } from './records';

async function getProviderTarget(
  { firestore }: ServerContext,
  userId: string,
  target: LinkTarget,
) {
  if (target.mode === 'new') {
    return target;
  }
  const { link } = await readOwnedState(
    firestore,
    userId,
    target.institutionId,
  );
  return { mode: target.mode, accessToken: link.accessToken };
}

export const startLink: CallableHandler<'startLink'> = async (
  context,
  target,
  { userId },
) => {
  const provider = requireProvider(context);
  const providerTarget = await getProviderTarget(context, userId, target);
  const { linkToken, url, expiresAt } = await callProvider(() =>
    provider.startLink({
      ...providerTarget,
      userId,
      redirectUrl: LINK_REDIRECT_URL,
    }),
  ).catch(rethrowAsRefusal);

  const sessionRef = getLinkSessions(context.firestore).doc();
  await sessionRef.create({
    id: sessionRef.id,
    userId,
    target,
    linkToken,
    expiresAt,
    institutionId: null,
    issuedAccessToken: null,
    replacedAccessToken: null,
  });
  return { linkSessionId: sessionRef.id, url, expiresAt };
};

function getUnusedToken(session: LinkSession): string | null {
  if (session.target.mode === 'reconnect') {
    return null;
  }
  return session.institutionId === null
    ? session.issuedAccessToken
    : session.replacedAccessToken;
}

/** Ends the connection that `session` replaced, or opened and never linked. */
export async function revokeUnusedToken(
  context: ServerContext,
  session: LinkSession,
): Promise<void> {
  const provider = requireProvider(context);
  const accessToken = getUnusedToken(session);
  if (accessToken !== null) {
    await callProvider(() => provider.revokeAccess({ accessToken }));
  }
}
