import {
  LINK_REDIRECT_URL,
  type LinkTarget,
} from '../../../domain/callables/linking';
import type { CallableHandler, ServerContext } from '../context';
import { readOwnedState } from './linkStore';
import type { ProviderLinkTarget } from './provider';
import {
  callProvider,
  requireProvider,
  rethrowAsRefusal,
  toProviderError,
} from './providerClient';
import { getLinkSessions, type LinkSession } from './records';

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
  const sessionRef = getLinkSessions(context.firestore).doc();
  await sessionRef.create({
    id: sessionRef.id,
    userId,
    target,
    linkToken,
    createdAt: await context.clock.getEpochMs(),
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
