import {
  LINK_REDIRECT_URL,
  type LinkTarget,
} from '../../../domain/callables/linking';
import { DAY_MS } from '../../../domain/time';
import { getCollections } from '../collections';
import type { CallableHandler, ServerContext } from '../context';
import { readOwnedState } from './linkStore';
import type { ProviderLinkTarget } from './provider';
import {
  callProvider,
  requireProvider,
  rethrowAsRefusal,
  toProviderError,
  tryRevokeAccess,
} from './providerClient';
import type { LinkSession } from './records';

// Until its cleanup, a session answers a repeated completeLink.
const CLEANUP_DELAY_MS = DAY_MS;

async function createLinkPage(
  context: ServerContext,
  userId: string,
  target: LinkTarget,
) {
  const provider = requireProvider(context);
  const requestPage = (providerTarget: ProviderLinkTarget) =>
    callProvider(() =>
      provider.startLink({
        ...providerTarget,
        userId,
        redirectUrl: LINK_REDIRECT_URL,
      }),
    );
  if (target.mode === 'new') {
    return requestPage(target);
  }

  const { institution, link } = await readOwnedState(
    context.firestore,
    userId,
    target.institutionId,
  );
  const { providerInstitutionId } = institution;
  try {
    return await requestPage({
      mode: 'reconnect',
      accessToken: link.accessToken,
    });
  } catch (error) {
    // A connection that the provider has ended can only be replaced.
    if (toProviderError(error).code === 'revoked' && providerInstitutionId) {
      return requestPage({ mode: 'new', providerInstitutionId });
    }
    throw error;
  }
}

export const startLink: CallableHandler<'startLink'> = async (
  context,
  target,
  { userId },
) => {
  const { linkToken, url, expiresAt } = await createLinkPage(
    context,
    userId,
    target,
  ).catch(rethrowAsRefusal);
  const sessionRef = getCollections(context.firestore).linkSessions.doc();
  await sessionRef.create({
    id: sessionRef.id,
    userId,
    target,
    linkToken,
    cleanupAt: (await context.clock.getEpochMs()) + CLEANUP_DELAY_MS,
    institutionId: null,
    issuedConnection: null,
    redundantAccessToken: null,
  });
  return { linkSessionId: sessionRef.id, url, expiresAt };
};

async function findUnusedToken(
  { firestore }: ServerContext,
  { institutionId, issuedConnection, redundantAccessToken }: LinkSession,
): Promise<string | null> {
  if (institutionId !== null) {
    return redundantAccessToken;
  }
  if (issuedConnection === null) {
    return null;
  }
  // A reconnect can return either the link's own connection or a new one.
  const links = await getCollections(firestore)
    .providerLinks.where('connectionId', '==', issuedConnection.connectionId)
    .get();
  return links.empty ? issuedConnection.accessToken : null;
}

/** Revokes the token that `session` left unused, then deletes the session. */
export async function cleanUpSession(
  context: ServerContext,
  session: LinkSession,
): Promise<void> {
  const sessionRef = getCollections(context.firestore).linkSessions.doc(
    session.id,
  );
  const accessToken = await findUnusedToken(context, session);
  const failure =
    accessToken === null
      ? null
      : await tryRevokeAccess(requireProvider(context), accessToken);
  if (failure) {
    const now = await context.clock.getEpochMs();
    await sessionRef.update({ cleanupAt: now + CLEANUP_DELAY_MS });
  } else {
    await sessionRef.delete();
  }
}
